import { ExtensionStorage } from "@bacons/apple-targets";
import { AppRegistry } from "react-native";

import { DAY_MS, HOUR_MS } from "@/domain/time";
import { deviceWidget } from "@/services/widget";
import { PALETTES } from "@/theme/palettes";
import { registerWidget } from "@/widget/register-widget";

import { buildHabit, NOW } from "../support/fixtures";
import { buildSnapshot, type SnapshotOptions } from "../support/widget";

jest.mock("expo-constants", () => ({ expoConfig: { scheme: "wane-preview" } }));

jest.mock("@bacons/apple-targets", () => {
  const values = new Map();
  class FakeExtensionStorage {
    static reloadWidget = jest.fn();
    appGroup: string;
    constructor(appGroup: string) {
      this.appGroup = appGroup;
    }
    get = (key) => values.get(`${this.appGroup}/${key}`) ?? null;
    set = (key, value) => values.set(`${this.appGroup}/${key}`, value);
    remove = (key) => values.delete(`${this.appGroup}/${key}`);
  }
  return { ExtensionStorage: FakeExtensionStorage };
});

// Only the native module is replaced: the library builds the trees, as it does on a phone.
jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () => ({
  AndroidWidget: {
    drawWidgetById: jest.fn(),
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 158, height: 158 }],
    requestPinWidget: jest.fn(async () => true),
  },
}));

const { AndroidWidget } = jest.requireMock(
  "react-native-android-widget/lib/commonjs/AndroidWidget",
);

const SMALL = { width: 158, height: 158 };
const MEDIUM = { width: 338, height: 158 };
const SIZES = [
  ["small", SMALL],
  ["medium", MEDIUM],
] as const;

const appGroupStorage = new ExtensionStorage("group.com.waneapp.wane-preview");
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockReturnValue();

function listProps(tree) {
  return [tree.props, ...tree.children.flatMap(listProps)];
}

function listValues(tree, propName: string) {
  return listProps(tree).flatMap((props) => props[propName] ?? []);
}

function getLastTree() {
  return AndroidWidget.drawWidgetById.mock.lastCall[0].light;
}

/** Runs the headless task, as Android does every 30 minutes. */
async function runUpdateTask(size: typeof SMALL) {
  registerWidget();
  const runTask = registerHeadlessTask.mock.lastCall?.[1]();
  AndroidWidget.drawWidgetById.mockClear();
  await runTask?.({ widgetAction: "WIDGET_UPDATE", widgetName: "SmallStreak", ...size });
  return getLastTree();
}

async function drawTree(size: typeof SMALL, options?: SnapshotOptions, elapsedMs = 0) {
  await deviceWidget.saveSnapshot(buildSnapshot(options));
  jest.setSystemTime(NOW + elapsedMs);
  return runUpdateTask(size);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await deviceWidget.clearSnapshot();
  jest.clearAllMocks();
});

afterEach(() => {
  jest.useRealTimers();
});

describe("the widget service", () => {
  test("writes one JSON string to the variant's App Group", async () => {
    await deviceWidget.saveSnapshot(buildSnapshot());

    expect(appGroupStorage.get("widgetSnapshot")).toBe(JSON.stringify(buildSnapshot()));
  });

  test("reloads WidgetKit only when the snapshot changed", async () => {
    await deviceWidget.saveSnapshot(buildSnapshot());
    await deviceWidget.saveSnapshot(buildSnapshot());
    expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);

    await deviceWidget.saveSnapshot(buildSnapshot({ settings: { theme: "dark" } }));
    expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(2);
  });

  test("redraws both Android widgets", async () => {
    await deviceWidget.saveSnapshot(buildSnapshot());

    const widgetNames = AndroidWidget.drawWidgetById.mock.calls.map(([, name]) => name);
    expect(widgetNames).toEqual(["SmallStreak", "MediumStreak"]);
  });

  test("brings an Android widget up to date from an unchanged snapshot", async () => {
    await deviceWidget.saveSnapshot(buildSnapshot());
    jest.setSystemTime(NOW + DAY_MS);
    await deviceWidget.saveSnapshot(buildSnapshot());

    expect(listValues(getLastTree(), "text")).toEqual(["3", "days", "$24", "saved"]);
  });

  test("clearing removes the streak on both platforms", async () => {
    await deviceWidget.saveSnapshot(buildSnapshot());
    await deviceWidget.clearSnapshot();

    expect(appGroupStorage.get("widgetSnapshot")).toBeNull();
    expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(2);
    expect(listValues(getLastTree(), "text")).toContain("Open Wane");
  });

  test("offers the medium widget for pinning", async () => {
    await deviceWidget.requestPin();

    expect(AndroidWidget.requestPinWidget).toHaveBeenCalledWith("MediumStreak");
  });
});

describe("the Android widget", () => {
  test("small, written at 2 days and drawn 72 hours later, shows 5 days", async () => {
    const tree = await drawTree(SMALL, {}, 72 * HOUR_MS);

    expect(listValues(tree, "text")).toEqual(["5", "days", "$40", "saved"]);
  });

  test("medium adds SOS and the hours", async () => {
    const tree = await drawTree(MEDIUM, {}, 6 * HOUR_MS);

    expect(listValues(tree, "text")).toEqual(["SOS", "2", "days", "6", "h", "$18", "saved"]);
  });

  test("medium fills half of the bar halfway between two milestones", async () => {
    const tree = await drawTree(MEDIUM, {}, 12 * HOUR_MS);

    const fill = listProps(tree).find((props) => props.backgroundColor === "#FFFFFF");
    expect(fill.width).toBe((MEDIUM.width - 2 * 16) / 2);
  });

  test("a tap opens the habit, and SOS opens SOS", async () => {
    expect(listValues(await drawTree(MEDIUM), "clickActionData")).toEqual([
      { uri: "wane://habit/first" },
      { uri: "wane://sos?habitId=first" },
    ]);
  });

  test("long figures shrink", async () => {
    const habits = [buildHabit({ streakHours: 3650 * 24, dailySpend: 10_000 })];
    const [shortFontSize] = listValues(await drawTree(SMALL), "fontSize");
    const [longFontSize] = listValues(await drawTree(SMALL, { habits }), "fontSize");

    expect(longFontSize).toBeLessThan(shortFontSize);
  });

  test("a long amount drops its caption and stays readable", async () => {
    const habits = [buildHabit({ streakHours: 3650 * 24, dailySpend: 10_000 })];
    const tree = await drawTree({ width: 130, height: 220 }, { habits });

    expect(listValues(tree, "text")).toEqual(["3650", "days", "$36,500,000", ""]);
    expect(Math.min(...listValues(tree, "fontSize"))).toBeGreaterThanOrEqual(12);
  });

  describe.each(SIZES)("%s", (_name, size) => {
    test("is discreet by default, also to a screen reader", async () => {
      const tree = await drawTree(size);

      expect(JSON.stringify(tree)).not.toMatch(/smok/i);
      expect(tree.props.accessibilityLabel).toBe("2 days, $16 saved");
    });

    test("shows the name and icon once they are switched on", async () => {
      const [, crescent] = listValues(await drawTree(size), "svgString");
      const tree = await drawTree(size, { settings: { isWidgetNameVisible: true } });

      expect(listValues(tree, "text")).toContain("Smoking");
      expect(listValues(tree, "svgString")).not.toContain(crescent);
    });

    test("hides money with a spend of 0", async () => {
      const tree = await drawTree(size, { habits: [buildHabit({ dailySpend: 0 })] });

      expect(listValues(tree, "text")).not.toContain("saved");
    });

    test("uses the chosen theme", async () => {
      const tree = await drawTree(size, { settings: { theme: "forest" } });

      expect(tree.props.backgroundGradient.from).toBe(PALETTES.forest.heroGradientStart);
    });

    test.each<[string, string, SnapshotOptions, number]>([
      ["Premium needed", "on the free tier", { tier: "free" }, 0],
      ["Premium needed", "after a trial runs out", { tier: "trial" }, 9 * DAY_MS],
      ["No habit yet", "with no habit", { habits: [] }, 0],
      ["Choose a habit", "for a deleted habit", { settings: { widgetHabitId: "deleted" } }, 0],
    ])("says “%s” %s", async (title, _condition, options, elapsedMs) => {
      const tree = await drawTree(size, options, elapsedMs);

      expect(listValues(tree, "text")[0]).toBe(title);
      expect(tree.props.clickAction).toBe("OPEN_APP");
    });

    test("says “Open Wane” before the first launch", async () => {
      expect(listValues(await runUpdateTask(size), "text")[0]).toBe("Open Wane");
    });
  });
});
