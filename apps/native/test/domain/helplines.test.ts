import { findRegion, getDialUrl, REGIONS, sortHelplines } from "@/domain/helplines";

test("each of the 49 regions has an emergency number", () => {
  const coveredRegions = REGIONS.filter(({ helplines }) =>
    helplines.some(({ topic }) => topic === "emergency"),
  );

  expect(coveredRegions).toHaveLength(49);
});

test("no source link is bundled", () => {
  expect(JSON.stringify(REGIONS)).not.toMatch(/https?:/);
});

test("urgent lines come first, then those for the user's habits", () => {
  const topics = sortHelplines(findRegion("US")?.helplines ?? [], ["gambling"]).map(
    ({ topic }) => topic,
  );

  expect(topics.slice(0, 3)).toEqual(["emergency", "crisis", "gambling"]);
});

test.each([
  ["000", "tel:000"],
  ["*4141", "tel:*4141"],
  ["011 5275-1135", "tel:01152751135"],
])("%s dials as %s", (number, expected) => {
  expect(getDialUrl(number)).toBe(expected);
});

test("every bundled number dials with nothing but separators removed", () => {
  const numbers = REGIONS.flatMap(({ helplines }) => helplines.map(({ number }) => number));

  expect(numbers.filter((number) => !/^\*?[\d\s().-]+$/.test(number))).toEqual([]);
});
