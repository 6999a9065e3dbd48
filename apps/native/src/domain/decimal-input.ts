import { getCurrencyDecimals, getMaxDailySpend } from "./currency";
import type { Formatter } from "./formatter";
import { MAX_DAILY_AMOUNT } from "./habit";

export type ParsedDecimal =
  | { value: number; problem?: undefined }
  | { value?: undefined; problem: string };

type DecimalRules = {
  maxDecimals: number;
  max: number;
  /** Reads the mark in "1,250", or returns null when it could be either. */
  classifyMark: (mark: string) => "decimal" | "group" | null;
};

const PLAIN_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
// Groups of two are the Indian convention: 1,00,000.
const GROUPED_PATTERN = /^([1-9]\d{0,2}(?:([.,])\d{2,3}(?=\2))*([.,])\d{3})(?:(?!\3)[.,](\d*))?$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
// The zero of each script that a phone's decimal keypad may type.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];

function normalizeDigits(text: string): string {
  return text
    .normalize("NFKC")
    .trim()
    .replaceAll("٫", ".")
    .replace(/[^\d.,]/g, (character) => {
      const codePoint = character.charCodeAt(0);
      const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
      return zero === undefined ? character : String(codePoint - zero);
    })
    .replace(/[\s'’٬](?=\d{3}(?!\d))/g, "");
}

function splitDecimal(text: string, isGrouped: boolean) {
  const plain = isGrouped ? null : PLAIN_PATTERN.exec(text);
  if (plain) return { whole: plain[1] ?? "", fraction: plain[2] ?? "" };

  const [, whole, firstMark, lastMark, fraction = ""] = GROUPED_PATTERN.exec(text) ?? [];
  if (whole === undefined || (firstMark !== undefined && firstMark !== lastMark)) return null;
  return { whole: whole.replace(/[.,]/g, ""), fraction };
}

function parseDecimal(input: string, rules: DecimalRules, format: Formatter): ParsedDecimal {
  const text = normalizeDigits(input);
  const ambiguousMark = AMBIGUOUS_PATTERN.exec(text)?.[1];
  const markRole = ambiguousMark === undefined ? "decimal" : rules.classifyMark(ambiguousMark);
  if (markRole === null) {
    return {
      problem: `That could mean two amounts. For thousands, type ${text.replace(/[.,]/, "")}.`,
    };
  }

  const parts = splitDecimal(text, markRole === "group");
  if (parts === null || !/\d/.test(text)) return { problem: "Enter a number, like 8 or 8.50." };
  if (parts.fraction.replace(/0+$/, "").length > rules.maxDecimals) {
    return {
      problem:
        rules.maxDecimals === 0
          ? "Enter a whole number."
          : `Use up to ${rules.maxDecimals} decimals.`,
    };
  }

  const value = Number(`0${parts.whole}.${parts.fraction}`);
  return value > rules.max
    ? { problem: `Enter ${format.formatNumber(rules.max)} or less.` }
    : { value };
}

/** Reads a daily spend in the formatter's currency. Empty text is 0. */
export function parseDailySpend(text: string, format: Formatter): ParsedDecimal {
  if (text.trim() === "") return { value: 0 };

  const maxDecimals = getCurrencyDecimals(format.currency);
  const classifyMark = (mark: string) => {
    if (maxDecimals === 0) return "group";
    return maxDecimals === 3 && mark === format.locale.decimalSeparator ? "decimal" : null;
  };
  return parseDecimal(
    text,
    { maxDecimals, max: getMaxDailySpend(format.currency), classifyMark },
    format,
  );
}

/** Reads a daily amount, such as 12 cigarettes. Empty text is 0, which stands for no amount. */
export function parseDailyAmount(text: string, format: Formatter): ParsedDecimal {
  if (text.trim() === "") return { value: 0 };
  return parseDecimal(
    text,
    { maxDecimals: 2, max: MAX_DAILY_AMOUNT, classifyMark: () => null },
    format,
  );
}
