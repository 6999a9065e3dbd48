import { useNavigation } from "@react-navigation/native";

import type { CravingLog } from "@/domain/craving";
import { useIsAppLocked } from "@/stores/app-lock-store";
import { openCravingSheet } from "@/stores/craving-sheet-store";

import { Button } from "../ui/button";
import { NightMessage } from "./night-message";

/** `log` is null when the session had no habit, and so saved nothing. */
export type SosResult = { hasPassed: boolean; log: CravingLog | null };

export function ClosingStep({ hasPassed, log }: SosResult) {
  const navigation = useNavigation();
  const canAddDetails = !useIsAppLocked() && log !== null;

  function addDetails() {
    navigation.goBack();
    if (log) openCravingSheet({ log });
  }

  const passedMessage = log
    ? "That’s one more craving beaten, and it’s saved."
    : "You stayed with the urge and didn’t act on it.";
  return (
    <NightMessage
      title={hasPassed ? "You rode it out." : "Slips happen."}
      message={
        hasPassed
          ? passedMessage
          : "One slip is not a return to the habit. What you’ve learned still counts."
      }
      footer={
        <>
          <Button label="Done" variant="white" onPress={() => navigation.goBack()} />
          {canAddDetails && (
            <Button label="Add what set it off" variant="glass" onPress={addDetails} />
          )}
        </>
      }
    />
  );
}
