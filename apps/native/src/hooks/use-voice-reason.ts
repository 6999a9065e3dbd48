import { deleteVoiceReason, getVoiceReason } from "@/db/queries/voice-reasons";
import { getReservedSeconds, type VoiceReason } from "@/domain/voice-reason";

import { useAccess } from "./use-access";
import { useDatabaseQuery } from "./use-database";
import { useServices } from "./use-services";
import { useShowToast } from "./use-show-toast";
import { useWrite } from "./use-write";

/** The saved recording, on any tier. */
export function useVoiceReason(): VoiceReason | null {
  return useDatabaseQuery(["voiceReason"], getVoiceReason);
}

/** Null without premium: after a lapse the recording is kept and does not play. */
export function usePlayableVoiceReason(): VoiceReason | null {
  const voiceReason = useVoiceReason();
  return useAccess().isPremium ? voiceReason : null;
}

/** The whole seconds that SOS reserves for playback, or 0 when nothing plays. */
export function useSosVoiceSeconds(): number {
  const voiceReason = usePlayableVoiceReason();
  return voiceReason ? getReservedSeconds(voiceReason) : 0;
}

/** Deletes the file before the row, so the app never reports a deletion that left audio behind. */
export function useDeleteVoiceReason(): () => Promise<unknown> {
  const { voice } = useServices();
  const write = useWrite();
  const showToast = useShowToast();

  return () =>
    voice.deleteAllRecordings().then(
      () => write(deleteVoiceReason),
      () => showToast("Your recording wasn’t deleted. Try again."),
    );
}
