import { usePeakHourNoticeInstant } from "@/hooks/use-reminder-times";
import { useSettingsStore } from "@/stores/settings-store";

import { ListGroup } from "../ui/list";
import { PeakHourSwitch } from "./peak-hour-switch";
import { PermissionCard } from "./permission-card";

/** For Insights. Renders nothing until the peak hour is known. */
export function PeakHourOffer() {
  const noticeInstant = usePeakHourNoticeInstant();
  const isEnabled = useSettingsStore((settings) => settings.isPeakHourReminderEnabled);

  if (noticeInstant === null) return null;
  return (
    <>
      <ListGroup>
        <PeakHourSwitch />
      </ListGroup>
      {isEnabled && <PermissionCard />}
    </>
  );
}
