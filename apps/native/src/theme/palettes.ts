import type { ThemeName } from "@/domain/settings";

/** The colours for code that takes no className. A test keeps them equal to global.css. */
export const PALETTES = {
  light: {
    background: "#F8F7FC",
    surface: "#FFFFFF",
    surfaceMuted: "#EFEDF7",
    border: "#E5E2F0",
    foreground: "#14112B",
    muted: "#625E7A",
    accent: "#6D28E8",
    accentForeground: "#FFFFFF",
    accentSoft: "#EEE7FF",
    heroGradientStart: "#7230EE",
    heroGradientEnd: "#35168F",
    sos: "#C92F4B",
    sosForeground: "#FFFFFF",
    success: "#0B7551",
    successSoft: "#DFF5EB",
    warning: "#8A4B00",
    warningSoft: "#FFF1DB",
    danger: "#C0263F",
    sosGradientStart: "#120B33",
    sosGradientEnd: "#35168F",
    sosHighlight: "#B69CFF",
  },
  dark: {
    background: "#0A0B1C",
    surface: "#15172E",
    surfaceMuted: "#20233F",
    border: "#282B4A",
    foreground: "#F5F4FC",
    muted: "#A3A3C2",
    accent: "#AE92FF",
    accentForeground: "#14092F",
    accentSoft: "#262050",
    heroGradientStart: "#5B27CF",
    heroGradientEnd: "#241266",
    sos: "#FF8193",
    sosForeground: "#2B0710",
    success: "#5ADBA6",
    successSoft: "#11302B",
    warning: "#FFC574",
    warningSoft: "#33260F",
    danger: "#FF8A9B",
    sosGradientStart: "#07061A",
    sosGradientEnd: "#281370",
    sosHighlight: "#B69CFF",
  },
  ocean: {
    background: "#051823",
    surface: "#0C2635",
    surfaceMuted: "#143446",
    border: "#1A3E52",
    foreground: "#EEF9FD",
    muted: "#94B8C8",
    accent: "#52D2F0",
    accentForeground: "#03202B",
    accentSoft: "#0E3B4D",
    heroGradientStart: "#0A6C94",
    heroGradientEnd: "#07345A",
    sos: "#FF9483",
    sosForeground: "#2B0A05",
    success: "#62E0B4",
    successSoft: "#0C3836",
    warning: "#FFCB80",
    warningSoft: "#332B16",
    danger: "#FF9A94",
    sosGradientStart: "#03121C",
    sosGradientEnd: "#084A70",
    sosHighlight: "#7FE0F7",
  },
  forest: {
    background: "#F4F5EC",
    surface: "#FEFEF9",
    surfaceMuted: "#E8EBDC",
    border: "#DCE1CD",
    foreground: "#13231A",
    muted: "#526354",
    accent: "#1F6B45",
    accentForeground: "#FFFFFF",
    accentSoft: "#DEEEDD",
    heroGradientStart: "#26714A",
    heroGradientEnd: "#0F3A2B",
    sos: "#B5431F",
    sosForeground: "#FFFFFF",
    success: "#1F6B45",
    successSoft: "#DEEEDD",
    warning: "#7E4A00",
    warningSoft: "#FAEDD2",
    danger: "#B12A2A",
    sosGradientStart: "#071A13",
    sosGradientEnd: "#17513A",
    sosHighlight: "#A5E3B4",
  },
} as const satisfies Record<ThemeName, Record<string, `#${string}`>>;

export type Palette = Record<keyof typeof PALETTES.light, `#${string}`>;

/** Text and shapes on the hero and night gradients, which are dark in every theme. */
export const WHITE = "#FFFFFF";

export function getColorScheme(theme: ThemeName): "light" | "dark" {
  return theme === "dark" || theme === "ocean" ? "dark" : "light";
}

/** Appends an alpha channel to a six-digit hex `color`. `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}
