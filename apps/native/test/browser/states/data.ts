import type { Page } from "@playwright/test";

import { EXPORT_FIXTURE_PATH, openDataScreen, pickFile } from "../data-actions";
import { press, typeInto } from "../preview";
import type { ScreenState } from "../screen-state";

const ONE_HABIT = "/?scenario=one-habit";
const TRUNCATED_FILE = {
  name: "wane-export.json",
  mimeType: "application/json",
  buffer: Buffer.from('{"format":"wane-export","version":1,"hab'),
};

async function restoreFrom(page: Page, file: Parameters<typeof pickFile>[1]) {
  await openDataScreen(page, "Restore from a file");
  await pickFile(page, file);
}

export const DATA_STATES: ScreenState[] = [
  ...["habits", "sos", "milestones", "insights", "privacy"].map((topic, index) => ({
    name: `tour-${topic}`,
    url: "/",
    reach: (page: Page) => press(page, ...Array.from({ length: index }, () => "Next")),
  })),
  {
    name: "data-export",
    url: "/?scenario=multiple-habits",
    reach: (page) => openDataScreen(page, "Export data"),
  },
  {
    name: "data-restore",
    url: ONE_HABIT,
    reach: (page) => openDataScreen(page, "Restore from a file"),
  },
  {
    name: "data-restore-preview",
    url: ONE_HABIT,
    reach: (page) => restoreFrom(page, EXPORT_FIXTURE_PATH),
  },
  {
    name: "data-restore-refused",
    url: ONE_HABIT,
    reach: (page) => restoreFrom(page, TRUNCATED_FILE),
  },
  {
    name: "data-delete",
    url: ONE_HABIT,
    reach: async (page) => {
      await openDataScreen(page, "Delete all data");
      await typeInto(page, "Type DELETE to confirm", "DELETE");
    },
  },
];
