import { listHabits } from "@/db/queries/habits";
import { createWidgetSnapshot } from "@/domain/widget-snapshot";
import { useEntitlementStore } from "@/stores/entitlement-store";
import { useSettingsStore } from "@/stores/settings-store";

import { useDatabase } from "./use-database";
import { useFormat } from "./use-format";
import { useServices } from "./use-services";

/** The returned function reads the database itself, since a query may be one write behind. */
export function useWidgetSync(): () => Promise<void> {
  const { widget } = useServices();
  const database = useDatabase();
  const format = useFormat();

  return async () => {
    const source = {
      habits: listHabits(database),
      settings: useSettingsStore.getState(),
      entitlement: useEntitlementStore.getState().entitlement,
      format,
      scheme: widget.scheme,
    };
    await widget.saveSnapshot(createWidgetSnapshot(source, Date.now()));
  };
}
