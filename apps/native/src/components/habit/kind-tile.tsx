import type { HabitKind } from "@wane/api/habit-kinds";

import { useKindColor } from "@/hooks/use-theme";
import { KIND_STYLES } from "@/theme/kind-styles";

import { IconTile } from "../ui/icon-tile";

export function KindTile({ kind, size }: { kind: HabitKind; size?: number }) {
  return <IconTile icon={KIND_STYLES[kind].icon} color={useKindColor(kind)} size={size} />;
}
