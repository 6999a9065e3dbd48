// Measurements in points, shared by the Android widget and the preview in Settings.
import type { StreakContent } from "@/domain/widget-content";

export type WidgetSize = { width: number; height: number };

export const WIDGET_RADIUS = 26;
export const CAPTION_FONT_SIZE = 13;
export const SOS_BUTTON_HEIGHT = 44;
export const BAR_HEIGHT = 8;

const MIN_MEDIUM_WIDTH = 240;
export const MIN_REGULAR_HEIGHT = 150;
const MAX_DAYS_FONT_SIZE = 54;
const MAX_FIGURE_FONT_SIZE = 22;
const MAX_SMALL_MONEY_FONT_SIZE = 14;
const MIN_CAPTIONED_FONT_SIZE = 12;
// Upper estimates, since an Android widget cannot measure text. The first two are in em.
const FIGURE_CHARACTER_WIDTH = 0.66;
const FIGURE_LINE_HEIGHT = 1.37;
const CAPTION_WIDTHS = { days: 36, hours: 22, saved: 46 };

function getFigureWidth(figure: string | number, fontSize: number): number {
  return String(figure).length * fontSize * FIGURE_CHARACTER_WIDTH;
}

function getSmallFontSizes(
  { days, money }: StreakContent,
  content: WidgetSize,
  moneyCaptionWidth: number,
) {
  const headerAndMoneyHeight = 44;
  return {
    daysFontSize: Math.min(
      MAX_DAYS_FONT_SIZE,
      (content.width - CAPTION_WIDTHS.days) / getFigureWidth(days, 1),
      (content.height - headerAndMoneyHeight) / FIGURE_LINE_HEIGHT,
    ),
    figureFontSize: Math.min(
      MAX_SMALL_MONEY_FONT_SIZE,
      (content.width - moneyCaptionWidth) / getFigureWidth(money ?? 0, 1),
    ),
  };
}

/** Days, hours and money share one line, and shrink together. */
function getMediumFontSizes(
  { days, hours, money }: StreakContent,
  content: WidgetSize,
  moneyCaptionWidth: number,
) {
  const captionsWidth =
    CAPTION_WIDTHS.days + CAPTION_WIDTHS.hours + (money === null ? 0 : moneyCaptionWidth);
  const figuresWidth =
    getFigureWidth(days, MAX_DAYS_FONT_SIZE) +
    getFigureWidth(`${hours}${money ?? ""}`, MAX_FIGURE_FONT_SIZE);
  const scale = Math.min(1, (content.width - captionsWidth) / figuresWidth);
  const daysFontSize = Math.min(
    MAX_DAYS_FONT_SIZE * scale,
    (content.height - SOS_BUTTON_HEIGHT - BAR_HEIGHT) / FIGURE_LINE_HEIGHT,
  );
  return { daysFontSize, figureFontSize: MAX_FIGURE_FONT_SIZE * scale };
}

/** The layout follows the size, because a launcher lets the user resize either widget. */
export function getWidgetLayout(streak: StreakContent, { width, height }: WidgetSize) {
  const isMedium = width >= MIN_MEDIUM_WIDTH;
  const padding = height >= MIN_REGULAR_HEIGHT ? 16 : 12;
  const content = { width: width - 2 * padding, height: height - 2 * padding };
  const getFontSizes = isMedium ? getMediumFontSizes : getSmallFontSizes;
  const captionedSizes = getFontSizes(streak, content, CAPTION_WIDTHS.saved);
  // A long amount loses its caption before it becomes too small to read.
  const hasMoneyCaption = captionedSizes.figureFontSize >= MIN_CAPTIONED_FONT_SIZE;

  return {
    isMedium,
    padding,
    contentWidth: content.width,
    moneyCaption: hasMoneyCaption ? "saved" : "",
    ...(hasMoneyCaption ? captionedSizes : getFontSizes(streak, content, 0)),
  };
}

export type WidgetLayout = ReturnType<typeof getWidgetLayout>;
