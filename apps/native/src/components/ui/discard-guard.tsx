import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { ConfirmDialog } from "./confirm-dialog";

type DiscardGuardProps = {
  hasChanges: boolean;
  /** From `useSubmit`. A saved form leaves without the question. */
  hasSubmitted: () => boolean;
};

/** Asks before Close, Back or a swipe drops what the user typed. */
export function DiscardGuard({ hasChanges, hasSubmitted }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (hasSubmitted()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      isDestructive
      title="Leave without saving?"
      message="What you entered here will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
