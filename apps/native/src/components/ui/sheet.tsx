import { BottomSheet } from "heroui-native/bottom-sheet";
import { type ComponentRef, type ReactNode, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import { usePalette } from "@/hooks/use-theme";
import { useIsAppLocked } from "@/stores/app-lock-store";
import { useSosScreenStore } from "@/stores/sos-screen-store";

type SheetProps = {
  /** The accessible name. */
  label: string;
  /** Called once the sheet is off screen. The owner unmounts it. */
  onClose: () => void;
  /** False while a swipe would lose typed text. */
  isDismissible?: boolean;
  onDismissAttempt?: () => void;
  /** `dismiss` resolves once the sheet is off screen, when another may be presented. */
  children: (dismiss: () => Promise<void>) => ReactNode;
};

/** A native sheet, presented while it is mounted. */
export function Sheet({
  label,
  onClose,
  isDismissible = true,
  onDismissAttempt,
  children,
}: SheetProps) {
  const { background } = usePalette();
  const [sheet, setSheet] = useState<ComponentRef<typeof BottomSheet> | null>(null);
  const isLocked = useIsAppLocked();
  const isSosOpen = useSosScreenStore(({ isOpen }) => isOpen);
  const scrollRef = useRef<ScrollView>(null);

  async function dismiss() {
    await sheet?.dismiss();
    onClose();
  }

  // A sheet would cover SOS or the lock screen. Its owner stays mounted, so nothing typed is lost.
  if (isLocked || isSosOpen) return null;

  return (
    <BottomSheet
      ref={setSheet}
      initialDetentIndex={0}
      cornerRadius={32}
      backgroundColor={background}
      scrollableRef={scrollRef}
      dismissible={isDismissible}
      onDismissAttempt={onDismissAttempt}
      onDidDismiss={onClose}
    >
      <ScrollView ref={scrollRef} nestedScrollEnabled keyboardShouldPersistTaps="handled">
        <View role="dialog" aria-label={label} aria-modal className="gap-3.5 px-5 pt-8 pb-5">
          {children(dismiss)}
        </View>
      </ScrollView>
    </BottomSheet>
  );
}
