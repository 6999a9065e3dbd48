import { act, screen } from "@testing-library/react-native";

import { SECOND_MS } from "@/domain/time";
import { useClockStore } from "@/stores/clock-store";

import { advanceTime, openTab, press, setAppState } from "../support/actions";
import { renderApp } from "../support/render-app";

/** The types of the host elements that `action` renders again. A render gives one new props. */
async function listRenderedTypes(action) {
  const listElements = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === "string");
  const previousProps = new Set(listElements().map(({ props }) => props));
  await action();
  return listElements()
    .filter(({ props }) => !previousProps.has(props))
    .map(({ type }) => type);
}

const tick = () => advanceTime(SECOND_MS);

async function renderSettled(url?) {
  const app = await renderApp({ scenario: "multiple-habits", url });
  await tick();
  return app;
}

describe.each([
  ["Home", undefined],
  ["Habit Detail", "wane://habit/smoking"],
])("a tick on %s", (_name, url) => {
  test("renders only text", async () => {
    await renderSettled(url);

    expect(new Set(await listRenderedTypes(tick))).toEqual(new Set(["Text"]));
  });

  test("runs no SQL", async () => {
    const { connection } = await renderSettled(url);
    const prepare = jest.spyOn(connection, "prepare");
    await tick();

    expect(prepare).not.toHaveBeenCalled();
  });
});

test("a tick renders nothing on an unfocused Home", async () => {
  await renderSettled();
  await openTab("Resources");
  await tick();

  expect(await listRenderedTypes(tick)).toEqual([]);
});

test("the clock stops in the background", async () => {
  await renderSettled();
  await setAppState("background");
  const { now } = useClockStore.getState();
  await tick();

  expect(useClockStore.getState().now).toBe(now);
});

test.each([
  ["the breathing circle", []],
  ["the wave", ["Skip to the timer"]],
])("the frames of %s between two ticks render nothing", async (_name, buttonNames) => {
  await renderSettled("wane://habit/smoking");
  for (const name of ["SOS", ...buttonNames]) await press(name);
  await tick();

  expect(await listRenderedTypes(() => act(() => jest.advanceTimersByTimeAsync(900)))).toEqual([]);
});
