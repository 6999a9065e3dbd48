import { getYearlySavingPercent, type Product, sortProducts } from "@/domain/products";

function buildProduct(id: Product["id"], priceAmount = 1): Product {
  return { id, priceAmount, priceText: `$${priceAmount}`, trialDays: null };
}

test.each([
  [4.99, 29.99, 49],
  [4.99, 29.94, 50],
  [600, 3600, 50],
  [10, 118.8, 1],
  [10, 119, null],
  [10, 120, null],
  [10, 150, null],
  [0, 30, null],
])("monthly %d against yearly %d saves %p percent", (monthlyAmount, yearlyAmount, expected) => {
  const products = [buildProduct("monthly", monthlyAmount), buildProduct("yearly", yearlyAmount)];

  expect(getYearlySavingPercent(products)).toBe(expected);
});

test("there is no saving without a monthly product", () => {
  expect(getYearlySavingPercent([buildProduct("yearly")])).toBeNull();
});

test("products are sorted into display order", () => {
  const products = [buildProduct("lifetime"), buildProduct("yearly"), buildProduct("monthly")];

  expect(sortProducts(products).map(({ id }) => id)).toEqual(["monthly", "yearly", "lifetime"]);
});
