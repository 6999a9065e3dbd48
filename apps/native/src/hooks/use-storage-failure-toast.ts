import { useEffectEvent, useLayoutEffect } from "react";

import { useStorageFailureStore } from "@/stores/storage";

import { useShowToast } from "./use-show-toast";

export function useStorageFailureToast(): void {
  const showToast = useShowToast();
  const showFailure = useEffectEvent(() =>
    showToast("Your phone is short of space, so that change lasts only until Wane closes."),
  );
  // A layout effect, because SOS stores its session in one.
  useLayoutEffect(() => useStorageFailureStore.subscribe(() => showFailure()), []);
}
