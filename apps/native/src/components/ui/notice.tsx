import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import { cn } from "heroui-native/utils";
import { Children, type PropsWithChildren } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";
import { usePalette } from "@/hooks/use-theme";

import { Icon, type IconSource } from "./icon";
import { Text } from "./text";

export const MEDICAL_NOTICE = "Wane gives general information. It is not medical advice.";

const TONES = {
  muted: { background: "bg-surface-muted", icon: InformationCircleIcon },
  success: { background: "bg-success-soft", icon: Tick02Icon },
  warning: { background: "bg-warning-soft", icon: Alert02Icon },
  danger: { background: "border border-danger bg-surface", icon: Alert02Icon },
};

type NoticeProps = PropsWithChildren<{ tone?: keyof typeof TONES; icon?: IconSource }>;

/** A line or two of text. The danger tone is announced as an alert. */
export function Notice({ tone = "muted", icon, children }: NoticeProps) {
  const palette = usePalette();
  const textParts = Children.toArray(children).filter((part) => typeof part === "string");
  useAnnouncement(tone === "danger" ? textParts.join("") : undefined);
  return (
    <View
      accessible
      role={tone === "danger" ? "alert" : undefined}
      aria-live={tone === "danger" ? "assertive" : undefined}
      className={cn(
        "flex-row items-center gap-3 rounded-[20px] px-4 py-3.5",
        TONES[tone].background,
      )}
    >
      <Icon icon={icon ?? TONES[tone].icon} color={palette[tone]} />
      <Text variant={tone === "success" ? "label" : "small"} tone={tone} className="flex-1">
        {children}
      </Text>
    </View>
  );
}

export function MedicalNotice() {
  return <Notice>{MEDICAL_NOTICE}</Notice>;
}
