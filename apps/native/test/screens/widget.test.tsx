import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { HOUR_MS } from "@/domain/time";
import { getWidgetContent } from "@/domain/widget-content";

import type { HabitSeed } from "../../dev/scenarios/seed-habit";
import {
  advanceTime,
  choose,
  openTab,
  press,
  setSwitch,
  spendInBackground,
} from "../support/actions";
import { renderApp } from "../support/render-app";

// Smoking was created first, so it leads on Home.
const SMOKING: HabitSeed = { dailySpend: 8, streakHours: 48, earlierStreakHours: [500] };
const ALCOHOL: HabitSeed = { kind: "alcohol", dailySpend: 10, streakHours: 240 };

type AppOptions = Parameters<typeof renderApp>[0];

async function launchWithWidget(options?: AppOptions) {
  const { services } = await renderApp({ habits: [SMOKING, ALCOHOL], tier: "premium", ...options });
  const { widget } = services;
  return { widget, getContent: () => getWidgetContent(widget.getSnapshot(), Date.now()) };
}

async function openWidgetScreen(options?: AppOptions) {
  const context = await launchWithWidget(options);
  await openTab("Settings");
  await press("Widget");
  return context;
}

const setNameVisible = (isOn) => setSwitch("Show the habit’s name", isOn);

function getPreview(description: string) {
  return screen.getByLabelText(`Widget preview: ${description}`);
}

describe("the Widget screen", () => {
  test("previews the lead habit without its name", async () => {
    await openWidgetScreen();

    expect(getPreview("2 days, $16 saved")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Smoking" })).toBeChecked();
  });

  test("the preview follows the clock", async () => {
    await openWidgetScreen();
    await advanceTime(24 * HOUR_MS);

    expect(getPreview("3 days, $24 saved")).toBeOnTheScreen();
  });

  test("choosing a habit changes the preview and the widget", async () => {
    const { getContent } = await openWidgetScreen();
    await choose("Alcohol");

    expect(getPreview("10 days, $100 saved")).toBeOnTheScreen();
    expect(getContent()).toMatchObject({ habitUrl: "wane://habit/alcohol" });
  });

  test("the switch adds the name to the preview and the widget", async () => {
    const { getContent } = await openWidgetScreen();
    await setNameVisible(true);

    expect(getPreview("Smoking, 2 days, $16 saved")).toBeOnTheScreen();
    expect(getContent()).toMatchObject({ streak: { identity: { name: "Smoking" } } });
  });

  test("switching the name off removes it from the snapshot", async () => {
    const { widget } = await openWidgetScreen({ settings: { isWidgetNameVisible: true } });
    await setNameVisible(false);

    expect(widget.getSnapshot()?.habit?.identity).toBeNull();
  });

  test("archiving a named habit does not put another name on the widget", async () => {
    const { getContent } = await openWidgetScreen();
    await setNameVisible(true);
    await press("Back");
    await openTab("Home");
    for (const name of [/^Smoking, /, "More actions", "Archive", "Archive habit"])
      await press(name);

    expect(getContent().state).toBe("habitRemoved");
  });

  test("asks for another habit when the chosen one is gone", async () => {
    await openWidgetScreen({ settings: { widgetHabitId: "deleted" } });

    expect(getPreview("Choose a habit")).toBeOnTheScreen();
    expect(screen.getByText(/was archived or deleted/)).toBeOnTheScreen();
  });

  test("offers to add a habit when there is none", async () => {
    await openWidgetScreen({ habits: [] });

    expect(getPreview("No habit yet")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Add a habit" })).toBeOnTheScreen();
  });

  test("on the free tier, shows the preview and leads to Plans", async () => {
    const { getContent } = await openWidgetScreen({ habits: [SMOKING], tier: "free" });
    expect(getPreview("2 days, $16 saved")).toBeOnTheScreen();
    expect(getContent().state).toBe("premiumNeeded");

    await press("See Premium");
    expect(screen.getByRole("radio", { name: /Yearly/ })).toBeOnTheScreen();
  });

  test("gives the steps for this platform", async () => {
    await openWidgetScreen();

    const expectedStep = Platform.OS === "android" ? /Tap Widgets/ : /Add Widget/;
    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  if (Platform.OS === "android") {
    test("points to the steps when the launcher cannot pin a widget", async () => {
      const { widget } = await openWidgetScreen();
      widget.requestPin.mockResolvedValue(false);
      await press("Add to home screen");

      expect(screen.getByRole("alert")).toHaveTextContent(/Use the steps above/);
    });
  }
});

describe("the widget follows the app", () => {
  test("deleting the only habit empties it", async () => {
    const { getContent } = await launchWithWidget({
      habits: [SMOKING],
      url: "wane://habit/smoking",
    });
    for (const name of ["More actions", "Delete", "Delete habit"]) await press(name);

    expect(getContent().state).toBe("noHabit");
  });

  test("a failed save is retried on the next foreground", async () => {
    const { widget, getContent } = await openWidgetScreen();
    widget.saveSnapshot.mockRejectedValueOnce(new Error("Storage unavailable"));
    await choose("Alcohol");
    expect(getContent()).toMatchObject({ habitUrl: "wane://habit/smoking" });

    await spendInBackground(HOUR_MS);
    expect(getContent()).toMatchObject({ habitUrl: "wane://habit/alcohol" });
  });
});
