export type VoiceService = { deleteAllRecordings: () => Promise<void> };

export const deviceVoice: VoiceService = { deleteAllRecordings: async () => {} };
