import type { PropsWithChildren, ReactNode } from "react";

import { Screen } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";

type PlanFrameProps = PropsWithChildren<{ action?: ReactNode; footer?: ReactNode }>;

/** The header and layout that every state of the plan screen shares. */
export function PlanFrame({ action, footer, children }: PlanFrameProps) {
  return (
    <Screen header={<ScreenHeader title="Your plan" action={action} />} footer={footer}>
      {children}
    </Screen>
  );
}
