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
  // A dialog is drawn above everything, the lock screen included.
  if (useIsAppLocked()) return null;

  function confirm() {
    onClose();
    onConfirm();
  }

  return (
    <Dialog isOpen onOpenChange={onClose}>
      <Dialog.Portal unstable_accessibilityContainerViewIsModal>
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
