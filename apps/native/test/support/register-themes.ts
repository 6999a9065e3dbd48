import { Uniwind } from "uniwind";

import { THEME_NAMES } from "@/domain/settings";
import { PALETTES } from "@/theme/palettes";

const HERO_UI_COLORS = [
  "overlay",
  "foreground",
  "background",
  "surface",
  "muted",
  "accent",
  "default",
  "danger",
  "success",
  "warning",
];

// Jest compiles no CSS, so the themes and the variables that HeroUI reads are registered here.
Uniwind.themes.push("ocean", "forest");
for (const theme of THEME_NAMES) {
  const colors = HERO_UI_COLORS.map((name) => [`--color-${name}`, PALETTES[theme].surface]);
  Uniwind.updateCSSVariables(theme, { "--theme": "default", ...Object.fromEntries(colors) });
}
