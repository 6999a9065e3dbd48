import DrinkIcon from "@hugeicons/core-free-icons/DrinkIcon";
import FlashIcon from "@hugeicons/core-free-icons/FlashIcon";
import Location01Icon from "@hugeicons/core-free-icons/Location01Icon";
import MehIcon from "@hugeicons/core-free-icons/MehIcon";
import Moon02Icon from "@hugeicons/core-free-icons/Moon02Icon";
import MoreHorizontalIcon from "@hugeicons/core-free-icons/MoreHorizontalIcon";
import Restaurant02Icon from "@hugeicons/core-free-icons/Restaurant02Icon";
import UserGroupIcon from "@hugeicons/core-free-icons/UserGroupIcon";
import type { IconSvgElement } from "@hugeicons/react-native";
import type { Trigger } from "@wane/api/triggers";

export const TRIGGER_ICONS: Record<Trigger, IconSvgElement> = {
  stress: FlashIcon,
  boredom: MehIcon,
  social: UserGroupIcon,
  after_meal: Restaurant02Icon,
  alcohol: DrinkIcon,
  tired: Moon02Icon,
  location: Location01Icon,
  other: MoreHorizontalIcon,
};
