import {
  convertToLevel,
  findTakeProblem,
  resampleLevels,
  summarizeTake,
  WAVEFORM_BAR_COUNT,
} from "@/domain/voice-reason";

const TAKE = { uri: "take.m4a", durationMs: 20_000, decibels: [-160, -20], isInterrupted: false };

test.each([
  [{}, null],
  [{ durationMs: 999 }, "tooShort"],
  [{ durationMs: 1000 }, null],
  [{ decibels: [-160, -55] }, "silent"],
  [{ decibels: [] }, null],
  [{ isInterrupted: true }, "interrupted"],
  [{ isInterrupted: true, durationMs: 300 }, "tooShort"],
])("a take with %j has the problem %s", (changes, expected) => {
  expect(findTakeProblem({ ...TAKE, ...changes })).toBe(expected);
});

test.each([
  [-160, 0],
  [-27.5, 0.5],
  [3, 1],
])("%d dB is the level %d", (decibels, expected) => {
  expect(convertToLevel(decibels)).toBe(expected);
});

test("many levels are averaged, and the tallest bar is 1", () => {
  expect(resampleLevels([0.1, 0.3, 0.4, 0.4], 2)).toEqual([0.5, 1]);
});

test("few levels are repeated", () => {
  expect(resampleLevels([0.5, 1], 4)).toEqual([0.5, 0.5, 1, 1]);
});

test("a take without metering has a flat waveform", () => {
  expect(summarizeTake({ ...TAKE, decibels: [] }).levels).toEqual(
    Array(WAVEFORM_BAR_COUNT).fill(0),
  );
});

test.each([
  [20_050, 20],
  [59_920, 60],
  [60_700, 60],
])("a take of %d ms is stored as %d seconds", (durationMs, expected) => {
  expect(summarizeTake({ ...TAKE, durationMs }).durationSec).toBe(expected);
});
