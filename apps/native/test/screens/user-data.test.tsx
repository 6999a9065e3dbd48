import { act, screen } from "@testing-library/react-native";

import { readUserRecords } from "@/db/queries/export-data";
import { listHabits } from "@/db/queries/habits";
import { parseExport } from "@/domain/export/parse-export";
import { SECOND_MS } from "@/domain/time";
import { startSosSession } from "@/hooks/use-sos-session";
import { readAccess } from "@/stores/entitlement-store";
import { useSettingsStore } from "@/stores/settings-store";
import { useSosStore } from "@/stores/sos-store";
import { storage } from "@/stores/storage";

import { advanceTime, openTab, press, spendInBackground, typeInto } from "../support/actions";
import { setWritesFailing } from "../support/database";
import { EXPORT_V1 } from "../support/export-files";
import { renderApp } from "../support/render-app";

/** These actions start on a timer, so that their busy state renders first. */
async function pressAndSettle(name: string) {
  await press(name);
  await advanceTime(SECOND_MS);
}

async function openScreen(rowName: string, options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ scenario: "one-habit", ...options });
  await openTab("Settings");
  await press(rowName);
  return app;
}

async function openPreview(text = EXPORT_V1, byteCount?: number) {
  const app = await openScreen("Restore from a file");
  const file = app.services.dataFiles.setNextPick(text, byteCount);
  await pressAndSettle("Choose a file");
  return { ...app, file };
}

async function confirmDeletion() {
  await typeInto("Type DELETE to confirm", "DELETE");
  await pressAndSettle("Delete everything");
}

const listHabitIds = (database) => listHabits(database).map(({ id }) => id);

describe("export", () => {
  test("the share sheet gets a dated file with every record", async () => {
    const { services, database } = await openScreen("Export data");
    await pressAndSettle("Export my data");

    const [name, text] = services.dataFiles.shareFile.mock.calls[0];
    expect(name).toBe("wane-export-2027-01-10.json");
    expect(parseExport(text)).toMatchObject(readUserRecords(database));
  });

  test("the screen says that the voice recording is left out", async () => {
    await openScreen("Export data");

    expect(screen.getByText("Your voice recording is not included")).toBeVisible();
  });

  test("a failed export is shown", async () => {
    const { services } = await openScreen("Export data");
    services.dataFiles.shareFile.mockRejectedValueOnce(new Error("ENOSPC"));
    await pressAndSettle("Export my data");

    expect(screen.getByRole("alert")).toHaveTextContent(/The export didn’t finish/);
  });

  test("expired exports are deleted on return to the foreground", async () => {
    const { services } = await openScreen("Export data");
    services.dataFiles.deleteExpiredExports.mockClear();
    await spendInBackground(SECOND_MS);

    expect(services.dataFiles.deleteExpiredExports).toHaveBeenCalled();
  });
});

describe("restore", () => {
  test("a file is previewed before anything changes", async () => {
    const { database } = await openPreview();

    expect(screen.getByText("Soda")).toBeVisible();
    expect(listHabitIds(database)).toEqual(["smoking"]);
  });

  test("confirming replaces the records and the portable settings", async () => {
    const { database } = await openPreview();
    await pressAndSettle("Replace my data");

    expect(listHabitIds(database)).toEqual(["vaping", "soda", "feeds"]);
    expect(useSettingsStore.getState()).toMatchObject({ currency: "EUR", reminderTime: "20:30" });
  });

  test("an extra habit is read-only on the free tier", async () => {
    // Without celebratedHours, no celebration opens above Home.
    await openPreview(EXPORT_V1.replace(/,\s*"celebratedHours": \d+/g, ""));
    expect(screen.getByText(/read-only without Premium/)).toBeVisible();
    await pressAndSettle("Replace my data");

    expect(screen.getByRole("button", { name: /^Soda.*read-only/i })).toBeVisible();
  });

  test("a running SOS session is cleared", async () => {
    await openPreview();
    act(() => startSosSession("smoking", 0));
    await pressAndSettle("Replace my data");

    expect(useSosStore.getState().session).toBeNull();
  });

  test("a refused file shows its cause and its copy is deleted", async () => {
    const { file } = await openPreview(EXPORT_V1.slice(0, 400));

    expect(screen.getByRole("alert")).toHaveTextContent(/cut short/);
    expect(file.deleteCopy).toHaveBeenCalled();
  });

  test("a file over 50 MB is refused without being read", async () => {
    const { file } = await openPreview(EXPORT_V1, 51 * 1024 * 1024);

    expect(screen.getByRole("alert")).toHaveTextContent(/over 50 MB/);
    expect(file.readText).not.toHaveBeenCalled();
  });

  test("an unreadable file shows no raw error", async () => {
    const { services } = await openScreen("Restore from a file");
    services.dataFiles.setNextPick("").readText.mockRejectedValueOnce(new Error("EACCES"));
    await pressAndSettle("Choose a file");

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t open this file/);
  });

  test("cancelling the picker keeps the earlier choice", async () => {
    await openPreview();
    await pressAndSettle("Choose another file");

    expect(screen.getByRole("button", { name: "Replace my data" })).toBeEnabled();
  });

  test("a failed write is shown and keeps the settings", async () => {
    const { database } = await openPreview();
    setWritesFailing(database, true);
    await pressAndSettle("Replace my data");

    expect(screen.getByRole("alert")).toHaveTextContent(/didn’t save/);
    expect(useSettingsStore.getState().currency).toBe("USD");
  });
});

describe("delete all", () => {
  test("acceptance check 11: the tour returns, and Restore purchases brings premium back", async () => {
    const { database } = await openScreen("Delete all data", { scenario: "multiple-habits" });
    await confirmDeletion();
    expect(screen.getByRole("heading", { name: /Pick a habit/ })).toBeOnTheScreen();
    expect(listHabits(database)).toEqual([]);

    await press("Skip");
    await press("Start");
    await press("Close");
    await openTab("Settings");
    expect(readAccess(Date.now()).isPremium).toBe(false);
    await press("Restore purchases");

    expect(readAccess(Date.now()).isPremium).toBe(true);
  });

  test.each([
    ["", true],
    ["DELET", true],
    ["delete ", false],
  ])("after typing %j, the button’s disabled state is %s", async (text, disabled) => {
    await openScreen("Delete all data");
    await typeInto("Type DELETE to confirm", text);

    expect(screen.getByRole("button", { name: "Delete everything", disabled })).toBeVisible();
  });

  test("recordings, notifications, the widget and cached files are cleared", async () => {
    const { services } = await openScreen("Delete all data");
    const clearNotifications = jest.spyOn(services.notifications, "clearAll");
    await confirmDeletion();

    expect(services.voice.deleteAllRecordings).toHaveBeenCalled();
    expect(clearNotifications).toHaveBeenCalled();
    expect(services.widget.clearSnapshot).toHaveBeenCalled();
    expect(services.dataFiles.deleteCachedFiles).toHaveBeenCalled();
  });

  test("no stored key keeps a habit id or the entitlement", async () => {
    await openScreen("Delete all data", { tier: "premium", settings: { leadHabitId: "smoking" } });
    await confirmDeletion();

    const storedText = storage.getAllKeys().map((key) => storage.getString(key));
    expect(storedText.join()).not.toMatch(/smoking|premium/);
  });

  test("a failed part is named and does not stop the others", async () => {
    const { services, database } = await openScreen("Delete all data");
    setWritesFailing(database, true);
    services.voice.deleteAllRecordings.mockRejectedValueOnce(new Error("EBUSY"));
    await confirmDeletion();

    expect(screen.getByRole("alert")).toHaveTextContent(/history and your voice recording/);
    expect(services.dataFiles.deleteCachedFiles).toHaveBeenCalled();
  });

  test("the settings are kept while the records could not be deleted", async () => {
    const { database } = await openScreen("Delete all data", { settings: { currency: "EUR" } });
    setWritesFailing(database, true);
    await confirmDeletion();

    expect(useSettingsStore.getState().currency).toBe("EUR");
  });

  test("trying again after a failure reaches the tour", async () => {
    const { services } = await openScreen("Delete all data");
    services.widget.clearSnapshot.mockRejectedValueOnce(new Error("EBUSY"));
    await confirmDeletion();
    await pressAndSettle("Try again");

    expect(screen.getByRole("button", { name: "Skip" })).toBeVisible();
  });
});
