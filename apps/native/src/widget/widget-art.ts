// An Android widget draws SVG from markup, not from react-native-svg elements.
import type { IconSvgElement } from "@hugeicons/react-native";

import { CRESCENT_PATH, WAVE_PATHS, WAVES_MARK_PATH } from "@/theme/art-paths";
import { WHITE } from "@/theme/palettes";

import type { WidgetSize } from "./widget-layout";

function createSvg({ width, height }: WidgetSize, viewBoxSize: number, content: string): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" fill="none" ` +
    `viewBox="0 0 ${viewBoxSize} ${viewBoxSize}" preserveAspectRatio="none">${content}</svg>`
  );
}

const ICON_SIZE = { width: 96, height: 96 };

export const CRESCENT_SVG = createSvg(
  ICON_SIZE,
  100,
  `<path d="${CRESCENT_PATH}" fill="${WHITE}"/>`,
);

export function createWavesSvg(size: WidgetSize): string {
  const paths = WAVE_PATHS.map((path) => `<path d="${path}" fill="${WHITE}" fill-opacity="0.06"/>`);
  return createSvg(size, 100, paths.join(""));
}

export function createWavesMarkSvg(color: string): string {
  const stroke = `stroke="${color}" stroke-width="1.9" stroke-linecap="round"`;
  return createSvg(ICON_SIZE, 24, `<path d="${WAVES_MARK_PATH}" ${stroke}/>`);
}

function formatAttribute([name, value]: [string, string | number]): string {
  return `${name.replace(/[A-Z]/g, "-$&").toLowerCase()}="${value}"`;
}

export function createIconSvg(icon: IconSvgElement, color: string): string {
  const elements = icon.map(
    ([tag, attributes]) => `<${tag} ${Object.entries(attributes).map(formatAttribute).join(" ")}/>`,
  );
  return createSvg(ICON_SIZE, 24, elements.join("").replaceAll("currentColor", color));
}
