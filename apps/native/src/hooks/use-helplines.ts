import { findRegion } from "@/domain/helplines";
import { useSettingsStore } from "@/stores/settings-store";

import { useFormat } from "./use-format";

/** The chosen region, else the device's. Undefined when that region has no bundled helplines. */
export function useHelplineRegion() {
  const chosenCode = useSettingsStore((settings) => settings.helplineRegion);
  const { locale } = useFormat();
  return findRegion(chosenCode ?? locale.regionCode);
}
