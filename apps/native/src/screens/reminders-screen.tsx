import { DailyReminderGroup } from "@/components/reminders/daily-reminder-group";
import { MilestoneSwitch } from "@/components/reminders/milestone-switch";
import { NotificationPreview } from "@/components/reminders/notification-preview";
import { PeakHourSwitch } from "@/components/reminders/peak-hour-switch";
import { PermissionCard } from "@/components/reminders/permission-card";
import { ListGroup } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";

export function RemindersScreen() {
  return (
    <Screen header={<ScreenHeader title="Reminders" />}>
      <NotificationPreview />
      <Text role="heading" variant="title" className="pt-2">
        Gentle and discreet.
      </Text>
      <Text tone="muted">
        A reminder never names your habit, in case someone else sees your screen.
      </Text>
      <PermissionCard />
      <ListGroup>
        <MilestoneSwitch />
        <PeakHourSwitch />
      </ListGroup>
      <DailyReminderGroup />
      <Notice>
        With notifications allowed, Wane also tells you when an SOS timer ends, and two days before
        a free trial does.
      </Notice>
    </Screen>
  );
}
