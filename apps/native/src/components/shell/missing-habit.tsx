import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Leaves a screen whose habit was deleted or never existed, as with an old link. */
export function MissingHabit() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) navigation.goBack();
  }, [isFocused, navigation]);
  return null;
}
