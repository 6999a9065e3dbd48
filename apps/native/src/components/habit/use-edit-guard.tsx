import { useState } from "react";

import { useRequirePremium } from "@/hooks/use-access";
import { useIsReadOnly } from "@/hooks/use-habits";

import { ConfirmDialog } from "../ui/confirm-dialog";

/** `guardEdit` runs an action, or explains that the habit is read-only. Render `readOnlyDialog`. */
export function useEditGuard(habitId: string) {
  const isReadOnly = useIsReadOnly(habitId);
  const requirePremium = useRequirePremium();
  const [blocked, setBlocked] = useState<{ action: () => void } | null>(null);

  const guardEdit = (action: () => void) => (isReadOnly ? setBlocked({ action }) : action());
  const readOnlyDialog = blocked && (
    <ConfirmDialog
      title="This habit is read-only"
      message="Without Premium, only your first habit can be changed. This streak keeps counting, SOS still works, and nothing is deleted."
      confirmLabel="See Premium"
      cancelLabel="Not now"
      onConfirm={() => requirePremium("habits", blocked.action)}
      onClose={() => setBlocked(null)}
    />
  );
  return { guardEdit, readOnlyDialog };
}
