import { BottomSheet } from "heroui-native/bottom-sheet";
import { type ComponentRef, type PropsWithChildren, type ReactNode, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import { usePalette } from "@/hooks/use-theme";
import { useIsAppLocked } from "@/stores/app-lock-store";
import { useSosScreenStore } from "@/stores/sos-screen-store";

/** `onClose` is called once the sheet is off screen, and its owner then unmounts it. */
export function useSheet(onClose: () => void) {
  const [instance, setInstance] = useState<ComponentRef<typeof BottomSheet> | null>(null);

  /** Resolves once the sheet is off screen, when a dialog or another screen may open. */
  async function dismiss() {
    await instance?.dismiss();
    onClose();
  }
  return { setInstance, onClose, dismiss };
}

type SheetProps = PropsWithChildren<{
  controller: ReturnType<typeof useSheet>;
  /** The accessible name. */
  label: string;
  /** Pinned to the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** False while a swipe would lose typed text. */
  isDismissible?: boolean;
  onDismissAttempt?: () => void;
}>;

/** A native sheet, presented while it is mounted. */
export function Sheet({
  controller: { setInstance, onClose },
  label,
  footer,
  isDismissible = true,
  onDismissAttempt,
  children,
}: SheetProps) {
  const { background } = usePalette();
  const isLocked = useIsAppLocked();
  const isSosOpen = useSosScreenStore(({ isOpen }) => isOpen);
  const scrollRef = useRef<ScrollView>(null);

  // A sheet would cover SOS or the lock screen. Its owner stays mounted, so nothing typed is lost.
  if (isLocked || isSosOpen) return null;

  return (
    <BottomSheet
      ref={setInstance}
      initialDetentIndex={0}
      cornerRadius={32}
      backgroundColor={background}
      scrollableRef={scrollRef}
      dismissible={isDismissible}
      onDismissAttempt={onDismissAttempt}
      onDidDismiss={onClose}
      footer={footer ? <View className="gap-2 px-5 pt-2 pb-3">{footer}</View> : undefined}
      footerOptions={{ position: "absolute" }}
      footerStyle={{ backgroundColor: background }}
    >
      <ScrollView ref={scrollRef} nestedScrollEnabled keyboardShouldPersistTaps="handled">
        <View role="dialog" aria-label={label} className="gap-3.5 px-5 pt-8 pb-3">
          {children}
        </View>
      </ScrollView>
    </BottomSheet>
  );
}
