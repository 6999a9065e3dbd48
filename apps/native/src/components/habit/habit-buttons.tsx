import Note01Icon from "@hugeicons/core-free-icons/Note01Icon";
import RefreshIcon from "@hugeicons/core-free-icons/RefreshIcon";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { openCravingSheet } from "@/stores/craving-sheet-store";

import { Button } from "../ui/button";
import { useEditGuard } from "./use-edit-guard";

export function HabitButtons({ habitId }: { habitId: string }) {
  const navigation = useNavigation();
  const { guardEdit, readOnlyDialog } = useEditGuard(habitId);

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Log craving"
        variant="secondary"
        icon={Note01Icon}
        className="max-w-full grow px-3"
        onPress={() => guardEdit(() => openCravingSheet({ habitId }))}
      />
      <Button
        label="Record relapse"
        variant="secondary"
        icon={RefreshIcon}
        className="max-w-full grow px-3"
        onPress={() => guardEdit(() => navigation.navigate("Relapse", { habitId }))}
      />
      {readOnlyDialog}
    </View>
  );
}
