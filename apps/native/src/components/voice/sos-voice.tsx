import type { ReactNode } from "react";

import type { SosSession } from "@/domain/sos";
export function SosVoiceStep(_props: { session: SosSession; warning: ReactNode }) {
  return null;
}
export function SosVoiceReplay() {
  return null;
}
