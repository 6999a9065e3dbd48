import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import { useNavigation } from "@react-navigation/native";

import { useOpenAddHabit } from "@/hooks/use-habits";
import { useIsCompact } from "@/hooks/use-is-compact";
import { usePalette } from "@/hooks/use-theme";

import { Crescent } from "../art/crescent";
import { NightScene } from "../art/night-scene";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";

export function HomeEmptyState({ hasArchivedHabit }: { hasArchivedHabit: boolean }) {
  const navigation = useNavigation();
  const openAddHabit = useOpenAddHabit();
  const isCompact = useIsCompact();
  const { sosHighlight } = usePalette();

  return (
    <EmptyState
      illustration={
        <NightScene height={250}>
          <Crescent size={isCompact ? 64 : 100} glowColor={sosHighlight} />
        </NightScene>
      }
      title="Every streak starts with one minute."
      message="Pick what you’re quitting and watch the time and money add up."
    >
      <Button
        label={hasArchivedHabit ? "Add a habit" : "Add your first habit"}
        icon={Add01Icon}
        onPress={openAddHabit}
      />
      {hasArchivedHabit && (
        <Button
          label="See archived habits"
          variant="link"
          onPress={() => navigation.navigate("Archived")}
        />
      )}
    </EmptyState>
  );
}
