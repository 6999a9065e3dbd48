import fc from "fast-check";

import { parseDailyAmount, parseDailySpend } from "@/domain/decimal-input";

import { buildFormatter } from "../support/fixtures";

const parse = (text, currency = "USD") => parseDailySpend(text, buildFormatter(currency));

test.each([
  ["8,50", 8.5],
  ["8.50", 8.5],
  ["10", 10],
  [" 10 ", 10],
  ["10.", 10],
  [".5", 0.5],
  ["0.500", 0.5],
  ["", 0],
  ["1,234.50", 1234.5],
  ["1.234,50", 1234.5],
  ["1 234,50", 1234.5],
  ["1’234.50", 1234.5],
  ["٨٫٥", 8.5],
  ["１２", 12],
  ["10000", 10_000],
])("the spend %j is %d", (text, value) => {
  expect(parse(text)).toEqual({ value });
});

test.each(["1,234", "1.234"])("%j is refused as ambiguous", (text) => {
  expect(parse(text).problem).toMatch(/two amounts/);
});

test.each(["-5", "1e3", "abc", ".", "8..5", "1,2,3", "1.234.50", "8 50", "1,234.567,8"])(
  "%j is not a number",
  (text) => {
    expect(parse(text).problem).toMatch(/^Enter a number/);
  },
);

test("more decimals than the currency has are refused", () => {
  expect(parse("0.555").problem).toBe("Use up to 2 decimals.");
});

test("USD 10,000.01 is over the limit", () => {
  expect(parse("10,000.01").problem).toBe("Enter 10,000 or less.");
});

test.each(["35000", "35,000", "35.000"])("IDR %j is accepted", (text) => {
  expect(parse(text, "IDR")).toEqual({ value: 35_000 });
});

test("IDR 10,000,001 is over the higher limit", () => {
  expect(parse("10,000,001", "IDR").problem).toBe("Enter 10,000,000 or less.");
});

test("a three-decimal currency reads the device's own separator as the decimal mark", () => {
  expect(parse("1.250", "KWD")).toEqual({ value: 1.25 });
});

test("a daily amount may be a fraction", () => {
  expect(parseDailyAmount("1,5", buildFormatter())).toEqual({ value: 1.5 });
});

test("any two-decimal spend reads the same with either separator", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1_000_000 }),
      fc.constantFrom(".", ","),
      (cents, mark) => {
        expect(parse((cents / 100).toFixed(2).replace(".", mark))).toEqual({ value: cents / 100 });
      },
    ),
    { seed: 7, numRuns: 300 },
  );
});
