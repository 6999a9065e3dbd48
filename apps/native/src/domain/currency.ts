import currencies from "@/content/currencies.json";

export type Currency = { code: string; name: string; decimals: number };

export const CURRENCIES: Currency[] = currencies;
export const DEFAULT_CURRENCY = "USD";

// An ordinary day's spend can exceed 10,000 in these.
const HIGH_LIMIT_CURRENCIES =
  "ARS CLP COP IDR IQD IRR KHR KRW LAK LBP MMK MNT NGN PYG TZS UGX UZS VND".split(" ");

export function getCurrencyDecimals(code: string): number {
  return CURRENCIES.find((currency) => currency.code === code)?.decimals ?? 2;
}

export function getMaxDailySpend(code: string): number {
  return HIGH_LIMIT_CURRENCIES.includes(code) ? 10_000_000 : 10_000;
}

/** Rounds half up. `toPrecision` removes the binary error that would round 1.005 down. */
export function roundToDecimals(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(Number((value * scale).toPrecision(15))) / scale;
}
