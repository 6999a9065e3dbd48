import CandyIcon from "@hugeicons/core-free-icons/CandyIcon";
import CannabisIcon from "@hugeicons/core-free-icons/CannabisIcon";
import CigaretteIcon from "@hugeicons/core-free-icons/CigaretteIcon";
import DiceIcon from "@hugeicons/core-free-icons/DiceIcon";
import DrinkIcon from "@hugeicons/core-free-icons/DrinkIcon";
import SmartPhone01Icon from "@hugeicons/core-free-icons/SmartPhone01Icon";
import ViewOffIcon from "@hugeicons/core-free-icons/ViewOffIcon";
import WindIcon from "@hugeicons/core-free-icons/WindIcon";
import type { IconSvgElement } from "@hugeicons/react-native";
import type { HabitKind } from "@wane/api/habit-kinds";

type KindStyle = { icon: IconSvgElement; light: string; dark: string };

/** The icon of each habit kind, and its tint for each colour scheme. */
export const KIND_STYLES: Record<HabitKind, KindStyle> = {
  vaping: { icon: WindIcon, light: "#0B7A8A", dark: "#5BD6E6" },
  smoking: { icon: CigaretteIcon, light: "#B8500F", dark: "#FFAA70" },
  alcohol: { icon: DrinkIcon, light: "#B02668", dark: "#FF8FC2" },
  porn: { icon: ViewOffIcon, light: "#6D3FD6", dark: "#B9A0FF" },
  sugar: { icon: CandyIcon, light: "#C42B45", dark: "#FF96A5" },
  doomscrolling: { icon: SmartPhone01Icon, light: "#2458D3", dark: "#8AB4FF" },
  weed: { icon: CannabisIcon, light: "#2A7A2E", dark: "#86DC86" },
  gambling: { icon: DiceIcon, light: "#8A6400", dark: "#F2CB5A" },
};
