import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import type { ProductId } from "@/domain/entitlement";
import { usePurchase, useRestore } from "@/hooks/use-billing";
import { useShowToast } from "@/hooks/use-show-toast";
import { playHaptic } from "@/services/haptics";
import { clearPendingAction, useUpgradeStore } from "@/stores/upgrade-store";

import { type OutcomeMessage, PURCHASE_MESSAGES, RESTORE_MESSAGES } from "./outcome-messages";

/** Purchase and restore for Plans. Success closes the screen and runs the pending action. */
export function useCheckout() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const purchase = usePurchase();
  const restore = useRestore();
  const [message, setMessage] = useState<OutcomeMessage | null>(null);
  const hasSucceeded = message?.tone === "success";

  const completeCheckout = useEffectEvent(() => {
    const { pendingAction } = useUpgradeStore.getState();
    clearPendingAction();
    playHaptic("success");
    if (message) showToast(message.text);
    navigation.goBack();
    pendingAction?.();
  });

  // Waits for focus, because `goBack` would otherwise close a legal page opened meanwhile.
  useEffect(() => {
    if (hasSucceeded && isFocused) completeCheckout();
  }, [hasSucceeded, isFocused]);
  useEffect(() => clearPendingAction, []);

  async function startPurchase(productId: ProductId) {
    setMessage(null);
    setMessage(PURCHASE_MESSAGES[await purchase.mutateAsync(productId)]);
  }

  async function startRestore() {
    setMessage(null);
    setMessage(RESTORE_MESSAGES[await restore.mutateAsync()]);
  }

  return {
    message: hasSucceeded ? null : message,
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    startPurchase,
    startRestore,
  };
}
