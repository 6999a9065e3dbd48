import { useDeleteVoiceReason } from "@/hooks/use-voice-reason";

import { ConfirmDialog } from "../ui/confirm-dialog";

export function DeleteRecordingDialog({ onClose }: { onClose: () => void }) {
  const deleteVoiceReason = useDeleteVoiceReason();
  return (
    <ConfirmDialog
      isDestructive
      title="Delete your recording?"
      message="It will be removed from this phone, and you can’t get it back."
      confirmLabel="Delete recording"
      cancelLabel="Keep it"
      onConfirm={deleteVoiceReason}
      onClose={onClose}
    />
  );
}
