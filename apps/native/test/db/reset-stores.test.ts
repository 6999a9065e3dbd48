import { setPlanBuildStatus, usePlanBuildStore } from "@/stores/plan-build-store";
import { resetStores } from "@/stores/reset-stores";
import { updateSettings } from "@/stores/settings-store";
import { storage } from "@/stores/storage";

test("no stored key is left", () => {
  updateSettings({ leadHabitId: "smoking" });

  resetStores();

  expect(storage.getAllKeys()).toEqual([]);
});

test("the status of a plan build is dropped", () => {
  setPlanBuildStatus("smoking", "crisis");

  resetStores();

  expect(usePlanBuildStore.getState()).toEqual({});
});
