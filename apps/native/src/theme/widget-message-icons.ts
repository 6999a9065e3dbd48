import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import Moon02Icon from "@hugeicons/core-free-icons/Moon02Icon";
import Settings01Icon from "@hugeicons/core-free-icons/Settings01Icon";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import type { IconSvgElement } from "@hugeicons/react-native";

import type { WidgetMessageId } from "@/domain/widget-content";

export const WIDGET_MESSAGE_ICONS: Record<WidgetMessageId, IconSvgElement> = {
  noSnapshot: Moon02Icon,
  premiumNeeded: SquareLock02Icon,
  noHabit: Add01Icon,
  habitRemoved: Settings01Icon,
};
