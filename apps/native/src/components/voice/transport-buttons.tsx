import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { type StoreApi, useStore } from "zustand";

import { usePalette } from "@/hooks/use-theme";

import { Icon, type IconSource } from "../ui/icon";
import { ProgressRing } from "../ui/progress-ring";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

const RING_SIZE = 100;

function Caption({ children }: PropsWithChildren) {
  return (
    <Text variant="strong" tone="muted" maxFontSizeMultiplier={1.3} className="text-center">
      {children}
    </Text>
  );
}

type TransportButtonProps<State> = {
  label: string;
  /** "stop" draws a filled square. */
  icon: IconSource | "stop";
  tone: "sos" | "accent";
  /** The ring follows this store, so progress renders nothing around the button. */
  store: StoreApi<State>;
  getFraction: (state: State) => number;
  isDisabled?: boolean;
  onPress: () => void;
};

/** The large round button that starts and stops recording or playback. */
export function TransportButton<State>({
  label,
  icon,
  tone,
  store,
  getFraction,
  isDisabled,
  onPress,
}: TransportButtonProps<State>) {
  const palette = usePalette();
  const fraction = useStore(store, getFraction);
  const foreground = palette[`${tone}Foreground`];

  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="items-center gap-2 self-center"
    >
      <ProgressRing
        fraction={Math.min(fraction, 1)}
        size={RING_SIZE}
        strokeWidth={5}
        color={palette[tone]}
        trackColor={palette.border}
      >
        <View
          className="size-[76px] items-center justify-center rounded-full"
          style={{ backgroundColor: palette[tone] }}
        >
          {icon === "stop" ? (
            <View className="size-[26px] rounded-[7px]" style={{ backgroundColor: foreground }} />
          ) : (
            <Icon icon={icon} color={foreground} size={34} strokeWidth={1.8} />
          )}
        </View>
      </ProgressRing>
      <Caption>{label}</Caption>
    </Touchable>
  );
}

type SideButtonProps = { label: string; icon: IconSource; color?: string; onPress: () => void };

/** Sits beside a `TransportButton`, with the same centre line and caption line. */
export function SideButton({ label, icon, color, onPress }: SideButtonProps) {
  return (
    <Touchable label={label} onPress={onPress} className="flex-1 items-center gap-2">
      <View className="justify-center" style={{ height: RING_SIZE }}>
        <View className="size-14 items-center justify-center rounded-full border border-border bg-surface">
          <Icon icon={icon} color={color} size={24} />
        </View>
      </View>
      <Caption>{label}</Caption>
    </Touchable>
  );
}
