import { cn } from "heroui-native/utils";
import { type PropsWithChildren, type ReactNode, type Ref, useState } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const MIN_TOP_PADDING = 12;
const MIN_BOTTOM_PADDING = 16;
const CONTENT_STYLE = {
  flexGrow: 1,
  gap: 14,
  paddingHorizontal: 20,
  paddingTop: 4,
  paddingBottom: 20,
};

/** Padding that clears the status bar and the home bar. */
export function useScreenPadding() {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: Math.max(insets.top, MIN_TOP_PADDING),
    paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING),
  };
}

type ScreenProps = PropsWithChildren<{
  header?: ReactNode;
  /** Pinned beneath the content, never over it. */
  footer?: ReactNode;
  /** The tab bar already clears the home bar. */
  isTab?: boolean;
}>;

/** For content that scrolls by itself, such as a FlashList. */
export function ScreenFrame({ header, footer, isTab, children }: ScreenProps) {
  const { paddingTop, paddingBottom } = useScreenPadding();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop, paddingBottom: isTab ? 0 : paddingBottom }}
    >
      {header}
      <View className="flex-1">{children}</View>
      {footer && <View className={cn("gap-2 px-5 pt-2", isTab && "pb-3.5")}>{footer}</View>}
    </View>
  );
}

export function Screen({
  children,
  scrollRef,
  ...frame
}: ScreenProps & { scrollRef?: Ref<ScrollView> }) {
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        ref={scrollRef}
        // Focusable, so that a keyboard can scroll content that has no control.
        tabIndex={0}

        contentContainerStyle={CONTENT_STYLE}
        showsVerticalScrollIndicator={false}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

/** Keeps the focused field and the footer above the keyboard. */
export function FormScreen({ header, footer, children }: Omit<ScreenProps, "isTab">) {
  const { paddingBottom } = useScreenPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame header={header}>
      <KeyboardAwareScrollView
        style={{ flex: 1 }}
        contentContainerStyle={CONTENT_STYLE}
        bottomOffset={footerHeight + 48}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: paddingBottom }}>
        <View
          className="gap-2 bg-background px-5 py-2"
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}
