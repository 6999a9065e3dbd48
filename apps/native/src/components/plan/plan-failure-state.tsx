import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon";
import CloudAlertIcon from "@hugeicons/core-free-icons/CloudAlertIcon";
import CloudOffIcon from "@hugeicons/core-free-icons/CloudOffIcon";
import HourglassIcon from "@hugeicons/core-free-icons/HourglassIcon";
import RefreshIcon from "@hugeicons/core-free-icons/RefreshIcon";
import SmartPhone01Icon from "@hugeicons/core-free-icons/SmartPhone01Icon";
import WifiDisconnected01Icon from "@hugeicons/core-free-icons/WifiDisconnected01Icon";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { MAX_DAILY_REGENERATIONS, type PlanFailure } from "@/domain/plan";
import { useAnnouncement } from "@/hooks/use-announcement";

import { IconScene } from "../art/night-scene";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import type { IconSource } from "../ui/icon";
import { PlanFrame } from "./plan-frame";

type FailureContent = { icon: IconSource; title: string; message: string; canRetry: boolean };

const FAILURE_CONTENT: Record<PlanFailure, FailureContent> = {
  offline: {
    icon: WifiDisconnected01Icon,
    title: "Plan needs a connection; your answers are saved",
    message: "Wane couldn’t reach its server. Try again when you’re back online.",
    canRetry: true,
  },
  timeout: {
    icon: HourglassIcon,
    title: "That took too long",
    message: "Your answers are saved, and this try didn’t count toward today’s limit.",
    canRetry: true,
  },
  busy: {
    icon: HourglassIcon,
    title: "The planner is busy",
    message: "Give it a minute, then try again. Your answers are saved.",
    canRetry: true,
  },
  refused: {
    icon: CloudAlertIcon,
    title: "That didn’t work",
    message: "The server couldn’t build your plan. Your answers are saved, so you can try again.",
    canRetry: true,
  },
  malformed: {
    icon: CloudAlertIcon,
    title: "Your plan came back incomplete",
    message: "Your answers are saved, and this try didn’t count toward today’s limit.",
    canRetry: true,
  },
  writeFailed: {
    icon: SmartPhone01Icon,
    title: "Your plan didn’t save",
    message: "Check that your phone has free space, then try again.",
    canRetry: true,
  },
  quotaExceeded: {
    icon: Calendar03Icon,
    title: "Daily limit reached",
    message: `You’ve built ${MAX_DAILY_REGENERATIONS} new plans for this habit today. Your answers are saved, and you can build another tomorrow.`,
    canRetry: false,
  },
  unavailable: {
    icon: CloudOffIcon,
    title: "Not available in this build",
    message: "This version of Wane can’t build a new plan. Your streaks and SOS work as usual.",
    canRetry: false,
  },
};

type PlanFailureStateProps = PropsWithChildren<{
  failure: PlanFailure;
  dismissLabel: string;
  onDismiss: () => void;
  onRetry: () => void;
}>;

/** `children` are shown above the illustration. */
export function PlanFailureState({
  failure,
  dismissLabel,
  onDismiss,
  onRetry,
  children,
}: PlanFailureStateProps) {
  const { icon, title, message, canRetry } = FAILURE_CONTENT[failure];
  useAnnouncement(title);

  return (
    <PlanFrame
      footer={
        <>
          {canRetry && <Button label="Retry" icon={RefreshIcon} onPress={onRetry} />}
          <Button
            label={dismissLabel}
            variant={canRetry ? "ghost" : "primary"}
            onPress={onDismiss}
          />
        </>
      }
    >
      {children}
      <View role="alert" aria-live="polite" className="grow">
        <EmptyState
          illustration={<IconScene icon={icon} height={180} />}
          title={title}
          message={message}
        />
      </View>
    </PlanFrame>
  );
}
