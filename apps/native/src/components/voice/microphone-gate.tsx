import Mic01Icon from "@hugeicons/core-free-icons/Mic01Icon";
import MicOff01Icon from "@hugeicons/core-free-icons/MicOff01Icon";
import type { PropsWithChildren } from "react";

import { useMicrophonePermission } from "@/hooks/use-microphone-permission";
import { useServices } from "@/hooks/use-services";

import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { VoiceLayout } from "./voice-layout";
import { VoiceScene } from "./voice-scene";

/** Shows `children` once the microphone is allowed. `onCancel` returns to an earlier recording. */
export function MicrophoneGate({
  onCancel,
  children,
}: PropsWithChildren<{ onCancel?: () => void }>) {
  const { system } = useServices();
  const { permission, requestPermission } = useMicrophonePermission();
  const cancelButton = onCancel && <Button label="Cancel" variant="ghost" onPress={onCancel} />;

  if (permission === undefined) return <VoiceLayout />;
  if (permission === "granted") return children;

  if (permission === "undetermined") {
    return (
      <VoiceLayout
        footer={
          <>
            <Button label="Continue" onPress={requestPermission} />
            {cancelButton}
          </>
        }
      >
        <EmptyState
          illustration={<VoiceScene icon={Mic01Icon} />}
          title="In your own voice."
          message="Record up to a minute, and hear it when a craving hits. Your phone will ask for the microphone next. Wane uses it only while you record, and uploads nothing."
        />
      </VoiceLayout>
    );
  }

  return (
    <VoiceLayout
      footer={
        <>
          <Button label="Open settings" onPress={() => system.openSettings()} />
          {permission === "denied" && (
            <Button label="Ask me again" variant="link" onPress={requestPermission} />
          )}
          {cancelButton}
        </>
      }
    >
      <EmptyState
        illustration={<VoiceScene isSilent icon={MicOff01Icon} />}
        title="The microphone is off."
        message="Wane needs the microphone to record your reason, and uses it for nothing else. Allow it in your phone’s settings, then come back here."
      />
    </VoiceLayout>
  );
}
