import { useState } from "react";

import { LockedView } from "@/components/voice/locked-view";
import { MicrophoneGate } from "@/components/voice/microphone-gate";
import { RecorderView } from "@/components/voice/recorder-view";
import { SavedView } from "@/components/voice/saved-view";
import { useAccess } from "@/hooks/use-access";
import { useVoiceReason } from "@/hooks/use-voice-reason";

export function VoiceReasonScreen() {
  const { isPremium } = useAccess();
  const voiceReason = useVoiceReason();
  // The recording that the user chose to replace. Saving another one ends the re-recording.
  const [replacedFileName, setReplacedFileName] = useState<string | null>(null);

  if (!isPremium) return <LockedView voiceReason={voiceReason} />;
  if (voiceReason && voiceReason.fileName !== replacedFileName) {
    return (
      <SavedView
        voiceReason={voiceReason}
        onRerecord={() => setReplacedFileName(voiceReason.fileName)}
      />
    );
  }

  const cancelRerecording = voiceReason ? () => setReplacedFileName(null) : undefined;
  return (
    <MicrophoneGate onCancel={cancelRerecording}>
      <RecorderView onCancel={cancelRerecording} />
    </MicrophoneGate>
  );
}
