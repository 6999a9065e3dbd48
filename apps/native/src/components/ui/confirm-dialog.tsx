import { useIsFocused } from "@react-navigation/native";
import { Dialog } from "heroui-native/dialog";
import { View } from "react-native";

import { useIsAppLocked } from "@/stores/app-lock-store";

import { Button } from "./button";
import { Text } from "./text";

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called for either answer, before `onConfirm`. The owner unmounts the dialog. */
  onClose: () => void;
};

/** Open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const isLocked = useIsAppLocked();
  const isFocused = useIsFocused();
  // A dialog would cover the lock screen, or an SOS that a link opened.
  if (isLocked || !isFocused) return null;

  function confirm() {
    onClose();
    onConfirm();
  }

  return (
    <Dialog isOpen onOpenChange={onClose}>
      {/* VoiceOver cannot reach a dialog in the full-window overlay. */}
      <Dialog.Portal disableFullWindowOverlay>
        <Dialog.Overlay />
        <Dialog.Content
          aria-label={title}
          isSwipeable={false}
          animation={false}
          className="gap-2 rounded-[28px] p-6"
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text tone="muted">{message}</Text>
          <View className="gap-1 pt-3">
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              onPress={confirm}
            />
            <Button label={cancelLabel} variant="ghost" onPress={onClose} />
          </View>
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog>
  );
}
