import { create } from "zustand";
import { persist } from "zustand/middleware";

import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";

import { createPersistOptions } from "./storage";

export const useSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, createPersistOptions("settings")),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
