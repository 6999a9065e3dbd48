import type { ProductId } from "./entitlement";
import { formatCount } from "./wording";

const MONTHS_PER_YEAR = 12;
const PRICE_SUFFIXES = { monthly: "a month", yearly: "a year", lifetime: "once" };

/** How many days before a trial ends its reminder is sent. */
export const TRIAL_REMINDER_DAYS = 2;

/** In display order. */
export const PRODUCT_IDS: ProductId[] = ["monthly", "yearly", "lifetime"];

export type Product = {
  id: ProductId;
  /** The store's localised price, shown unchanged. */
  priceText: string;
  /** The same price in whole currency units. Used only to compare products. */
  priceAmount: number;
  /** Null when the product has no free trial or this store account is not eligible. */
  trialDays: number | null;
};

export function sortProducts(products: Product[]): Product[] {
  return PRODUCT_IDS.flatMap((id) => products.filter((product) => product.id === id));
}

/** The yearly plan's saving over 12 monthly payments, rounded down. Null when under 1%. */
export function getYearlySavingPercent(products: Product[]): number | null {
  const monthly = products.find(({ id }) => id === "monthly");
  const yearly = products.find(({ id }) => id === "yearly");
  if (!monthly || !yearly) return null;

  const percent = 100 - (100 * yearly.priceAmount) / (MONTHS_PER_YEAR * monthly.priceAmount);
  // toFixed removes the binary error that would round an exact 50 down to 49.
  const wholePercent = Math.floor(Number(percent.toFixed(6)));
  return wholePercent >= 1 ? wholePercent : null;
}

/** "$29.99 a year". */
export function formatPrice({ id, priceText }: Product): string {
  return `${priceText} ${PRICE_SUFFIXES[id]}`;
}

export function formatPurchaseLabel(product: Product): string {
  if (product.trialDays !== null) return `Start ${product.trialDays}-day free trial`;
  return product.id === "lifetime"
    ? `Buy for ${product.priceText}`
    : `Subscribe for ${formatPrice(product)}`;
}

/** The disclosure that both stores require beside the purchase button. */
export function formatRenewalTerms(product: Product): string {
  if (product.id === "lifetime") return `One payment of ${product.priceText}. Nothing renews.`;
  const trialText =
    product.trialDays === null ? "" : `${formatCount(product.trialDays, "day")} free, then `;
  return `${trialText}${formatPrice(product)}. Renews automatically until you cancel in your store settings.`;
}
