import RefreshIcon from "@hugeicons/core-free-icons/RefreshIcon";

import { useRestore } from "@/hooks/use-billing";
import { useShowToast } from "@/hooks/use-show-toast";

import { ListRow } from "../ui/list";
import { RESTORE_MESSAGES } from "./outcome-messages";

export function RestorePurchasesRow() {
  const restore = useRestore();
  const showToast = useShowToast();

  async function startRestore() {
    if (restore.isPending) return;
    const message = RESTORE_MESSAGES[await restore.mutateAsync()];
    if (message) showToast(message.text);
  }

  return (
    <ListRow
      label="Restore purchases"
      icon={RefreshIcon}
      value={restore.isPending ? "Checking…" : undefined}
      onPress={startRestore}
    />
  );
}
