import type { SosSession } from "@/domain/sos";
export function SosPlanTactic(_props: { session: SosSession; habitId: string }) {
  return null;
}
