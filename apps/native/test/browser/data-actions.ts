import type { Page } from "@playwright/test";

import { openTab, press } from "./preview";

export const EXPORT_FIXTURE_PATH = require.resolve("../fixtures/export-v1.json");

export async function openDataScreen(page: Page, name: string) {
  await openTab(page, "Settings");
  await press(page, name);
}

export async function pickFile(page: Page, file: Parameters<Page["setInputFiles"]>[1]) {
  const chooser = page.waitForEvent("filechooser");
  await press(page, "Choose a file");
  await (await chooser).setFiles(file);
}
