import CrownIcon from "@hugeicons/core-free-icons/CrownIcon";
import Mic01Icon from "@hugeicons/core-free-icons/Mic01Icon";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import { useState } from "react";

import type { VoiceReason } from "@/domain/voice-reason";
import { useRequirePremium } from "@/hooks/use-access";
import { useFormat } from "@/hooks/use-format";

import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { DeleteRecordingDialog } from "./delete-recording-dialog";
import { VoiceLayout } from "./voice-layout";
import { VoiceScene } from "./voice-scene";

/** `voiceReason` is a recording kept from before premium lapsed. */
export function LockedView({ voiceReason }: { voiceReason: VoiceReason | null }) {
  const requirePremium = useRequirePremium();
  const { formatDate } = useFormat();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <VoiceLayout
      footer={
        <>
          <Button label="See Premium" icon={CrownIcon} onPress={() => requirePremium("voice")} />
          {voiceReason && (
            <Button
              label="Delete"
              variant="dangerLink"
              onPress={() => setIsConfirmingDelete(true)}
            />
          )}
        </>
      }
    >
      {voiceReason ? (
        <EmptyState
          illustration={<VoiceScene icon={SquareLock02Icon} />}
          title="Your reason is still here."
          message={`Your recording from ${formatDate(voiceReason.recordedAt)} stays on this phone. With Premium, you’ll hear it again each time you start SOS.`}
        />
      ) : (
        <EmptyState
          illustration={<VoiceScene icon={Mic01Icon} />}
          title="Hear your own reason."
          message="With Premium, you record why you’re quitting once. Wane plays it back when a craving hits."
        />
      )}
      {isConfirmingDelete && <DeleteRecordingDialog onClose={() => setIsConfirmingDelete(false)} />}
    </VoiceLayout>
  );
}
