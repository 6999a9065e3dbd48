import Call02Icon from "@hugeicons/core-free-icons/Call02Icon";
import FingerPrintIcon from "@hugeicons/core-free-icons/FingerPrintIcon";
import { useNavigation } from "@react-navigation/native";

import { useUnlock } from "@/hooks/use-app-lock";

import { NightMessage } from "../sos/night-message";
import { SosButton } from "../sos/sos-buttons";
import { Button } from "../ui/button";
import { NightScreen } from "../ui/night-screen";

/** Opens no system prompt by itself, since that would cover SOS and the helplines. */
export function LockScreen() {
  const navigation = useNavigation();
  const unlock = useUnlock();
  const hasFailed = unlock.isError || unlock.data === "refused";

  return (
    <NightScreen hasWaves>
      <NightMessage
        title="Wane is locked."
        message={
          hasFailed
            ? "That didn’t unlock it. Try again when you’re ready."
            : "SOS and the helplines work without unlocking."
        }
        footer={
          <>
            <Button
              label="Unlock"
              variant="white"
              icon={FingerPrintIcon}
              isBusy={unlock.isPending}
              onPress={() => unlock.mutate()}
            />
            <Button
              label="Helplines"
              variant="glass"
              icon={Call02Icon}
              onPress={() => navigation.navigate("Helplines")}
            />
            <SosButton />
          </>
        }
      />
    </NightScreen>
  );
}
