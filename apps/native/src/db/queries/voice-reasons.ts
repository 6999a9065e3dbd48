import type { VoiceReason } from "@/domain/voice-reason";

import type { Database } from "../database";
import { voiceReasons } from "../schema";

export function getVoiceReason(database: Database): VoiceReason | null {
  return database.select().from(voiceReasons).get() ?? null;
}

export function deleteVoiceReason(database: Database): void {
  database.delete(voiceReasons).run();
}

export function replaceVoiceReason(database: Database, voiceReason: VoiceReason): void {
  database.transaction((transaction) => {
    deleteVoiceReason(transaction);
    transaction.insert(voiceReasons).values(voiceReason).run();
  });
}
