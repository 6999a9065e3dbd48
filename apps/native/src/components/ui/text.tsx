import { cn } from "heroui-native/utils";
import {
  // oxlint-disable-next-line no-restricted-imports -- This is the wrapper that the rule points to.
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

const VARIANTS = {
  display: "font-bold text-[34px] leading-[40px] tracking-[-0.6px]",
  title: "font-bold text-[28px] leading-[34px] tracking-[-0.5px]",
  subtitle: "font-bold text-[23px] leading-[29px] tracking-[-0.3px]",
  heading: "font-bold text-[19px] leading-[25px]",
  button: "font-bold text-[16px] leading-[22px]",
  lead: "font-medium text-[17px] leading-[25px]",
  strong: "font-bold text-[15px] leading-[22px]",
  label: "font-semibold text-[15px] leading-[22px]",
  body: "font-medium text-[15px] leading-[22px]",
  smallStrong: "font-bold text-[13px] leading-[18px]",
  small: "font-medium text-[13px] leading-[18px]",
  overline: "font-bold text-[12px] leading-[16px] tracking-[1.4px] uppercase",
  figureHero: "font-figure text-[72px] leading-[80px] tracking-[-2px]",
  figureLarge: "font-figure text-[44px] leading-[52px] tracking-[-1px]",
  figure: "font-figure text-[21px] leading-[28px]",
  figureMedium: "font-figure text-[16px] leading-[22px]",
  figureSmall: "font-figure text-[13px] leading-[18px]",
};

const TONES = {
  default: "text-foreground",
  muted: "text-muted",
  accent: "text-accent",
  success: "text-success",
  warning: "text-warning",
  danger: "text-danger",
  onAccent: "text-accent-foreground",
  onDanger: "text-danger-foreground",
  onSos: "text-sos-foreground",
  // The last three are for the hero and night gradients.
  white: "text-white",
  whiteMuted: "text-white/85",
  highlight: "text-sos-highlight",
};

export type TextVariant = keyof typeof VARIANTS;
export type TextTone = keyof typeof TONES;

// Type that is large already grows less with the system text size.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figureHero: 1,
  figureLarge: 1.2,
  display: 1.2,
  title: 1.3,
  subtitle: 1.4,
  figure: 1.4,
};

// Raleway's default digits are old-style, and Manrope's are proportional.
const LINING_DIGITS: TextStyle = { fontVariant: ["lining-nums"] };
const TABULAR_DIGITS: TextStyle = { fontVariant: ["tabular-nums"] };

export type TextProps = NativeTextProps & { variant?: TextVariant; tone?: TextTone };

export function Text({
  variant = "body",
  tone = "default",
  className,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      className={cn(VARIANTS[variant], TONES[tone], className)}
      style={[variant.startsWith("figure") ? TABULAR_DIGITS : LINING_DIGITS, style]}
      {...props}
    />
  );
}
