import {
  createSosSession,
  getBreathPosition,
  getSosEnd,
  getSosPhase,
  getWaveSecondsLeft,
  isSosExpired,
  repeatWave,
  skipBreathing,
  skipVoice,
} from "@/domain/sos";
import { HOUR_MS, SECOND_MS } from "@/domain/time";

import { NOW } from "../support/fixtures";

const createSession = (voiceSeconds = 0) =>
  createSosSession({ id: "session", habitId: "smoking", voiceSeconds }, NOW);
const afterSeconds = (seconds) => NOW + seconds * SECOND_MS;

test.each([
  [0, "breathing"],
  [41.999, "breathing"],
  [42, "wave"],
  [221.999, "wave"],
  [222, "outcome"],
])("after %d seconds the phase is %s", (seconds, expected) => {
  expect(getSosPhase(createSession(), afterSeconds(seconds))).toBe(expected);
});

test.each([
  [0, 1, "in", 4000],
  [4, 1, "hold", 4000],
  [8, 1, "out", 6000],
  [14, 2, "in", 4000],
  [41, 3, "out", 1000],
])(
  "after %i seconds it is breath %i, %s, with %i ms left",
  (seconds, breathNumber, name, remainingMs) => {
    expect(getBreathPosition(createSession(), afterSeconds(seconds))).toMatchObject({
      breathNumber,
      step: { name },
      remainingMs,
    });
  },
);

test("the voice reason comes before the breathing", () => {
  expect(getSosPhase(createSession(20), afterSeconds(19))).toBe("voice");
  expect(getSosPhase(createSession(20), afterSeconds(20))).toBe("breathing");
});

test("a late end of playback does not restart the breathing", () => {
  expect(skipVoice(createSession(20), afterSeconds(30))).toEqual(createSession(20));
});

test("a double tap on the voice reason's Skip does not skip the breathing too", () => {
  const session = skipVoice(createSession(20), afterSeconds(5));

  expect(skipBreathing(session, afterSeconds(5.2))).toEqual(session);
});

test("skipping the breathing starts a whole wave", () => {
  const session = skipBreathing(createSession(), afterSeconds(5));

  expect(getWaveSecondsLeft(session, afterSeconds(5))).toBe(180);
});

test("three more minutes reruns the wave in the same session", () => {
  const session = repeatWave(createSession(), afterSeconds(300));

  expect(session).toMatchObject({ id: "session", startedAt: NOW, waveCount: 2 });
  expect(getWaveSecondsLeft(session, afterSeconds(300))).toBe(180);
});

test("a clock set back keeps the session at its first breath", () => {
  expect(getSosPhase(createSession(), NOW - HOUR_MS)).toBe("breathing");
  expect(getBreathPosition(createSession(), NOW - HOUR_MS).breathNumber).toBe(1);
});

test("a session expires more than an hour after its end", () => {
  const deadline = getSosEnd(createSession()) + HOUR_MS;

  expect(isSosExpired(createSession(), deadline)).toBe(false);
  expect(isSosExpired(createSession(), deadline + 1)).toBe(true);
});
