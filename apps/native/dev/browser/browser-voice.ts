import { deviceVoice } from "@/services/voice";

export const browserVoice = deviceVoice;
