import { readFileSync } from "node:fs";
import path from "node:path";

import { THEME_NAMES } from "@/domain/settings";
import { type Palette, PALETTES, WHITE } from "@/theme/palettes";

const MIN_TEXT_CONTRAST = 4.5;
const STYLESHEET = readFileSync(path.join(__dirname, "../../src/global.css"), "utf8");

type Token = keyof Palette;

const SURFACES: Token[] = ["background", "surface", "surfaceMuted"];
const NIGHT_GRADIENT: Token[] = ["sosGradientStart", "sosGradientEnd"];
const HERO_GRADIENT: Token[] = ["heroGradientStart", "heroGradientEnd"];

const BACKGROUNDS_BY_TEXT_COLOR: [Token | "white", (Token | "white")[]][] = [
  ["foreground", [...SURFACES, "accentSoft", "successSoft", "warningSoft"]],
  ["muted", [...SURFACES, "accentSoft"]],
  ["accent", [...SURFACES, "accentSoft"]],
  ["success", [...SURFACES, "successSoft"]],
  ["warning", [...SURFACES, "warningSoft"]],
  ["danger", SURFACES],
  ["background", ["danger"]],
  ["accentForeground", ["accent"]],
  ["sosForeground", ["sos"]],
  ["white", [...HERO_GRADIENT, ...NIGHT_GRADIENT]],
  ["sosHighlight", NIGHT_GRADIENT],
  ["sosGradientStart", ["white"]],
];

const TEXT_PAIRS = BACKGROUNDS_BY_TEXT_COLOR.flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background] as const),
);

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** The variables of one theme in global.css, with camelCase names and upper-case values. */
function readCssVariables(theme: string) {
  const block = STYLESHEET.split(`@variant ${theme} {`)[1]?.split("}")[0] ?? "";
  return Object.fromEntries(
    [...block.matchAll(/--([\w-]+): (.+);/g)].map(([, name = "", value = ""]) => [
      name.replace(/-(\w)/g, (_match, letter) => letter.toUpperCase()),
      value.toUpperCase(),
    ]),
  );
}

test("getContrastRatio matches WCAG's reference values", () => {
  expect(getContrastRatio("#000000", WHITE)).toBeCloseTo(21);
  expect(getContrastRatio(WHITE, "#767676")).toBeCloseTo(4.54);
});

describe.each(THEME_NAMES)("the %s theme", (theme) => {
  const colors = { ...PALETTES[theme], white: WHITE };

  test("every text pair has enough contrast", () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) =>
        getContrastRatio(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  test("global.css has the colours of palettes.ts", () => {
    // Gradients are drawn in SVG, so they have no CSS variable.
    const cssTokens = Object.entries(PALETTES[theme]).filter(
      ([name]) => !name.includes("Gradient"),
    );

    expect(readCssVariables(theme)).toMatchObject(Object.fromEntries(cssTokens));
  });

  test("global.css defines the same variables as for every other theme", () => {
    const allNames = new Set(THEME_NAMES.flatMap((name) => Object.keys(readCssVariables(name))));

    expect(new Set(Object.keys(readCssVariables(theme)))).toEqual(allNames);
  });
});
