import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon";
import CrownIcon from "@hugeicons/core-free-icons/CrownIcon";
import Notification01Icon from "@hugeicons/core-free-icons/Notification01Icon";
import RefreshIcon from "@hugeicons/core-free-icons/RefreshIcon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import { View } from "react-native";

import { formatPrice, type Product, TRIAL_REMINDER_DAYS } from "@/domain/products";
import { useAreNotificationsAllowed } from "@/hooks/use-notification-permission";
import { usePalette } from "@/hooks/use-theme";

import { Card } from "../ui/card";
import { Icon, type IconSource } from "../ui/icon";
import { Text } from "../ui/text";

const NEXT_STEPS = {
  monthly: { time: "Monthly", text: "Renews until you cancel", icon: RefreshIcon },
  yearly: { time: "Yearly", text: "Renews until you cancel", icon: RefreshIcon },
  lifetime: { time: "Later", text: "Nothing more to pay", icon: CrownIcon },
};

function ScheduleRow({ icon, time, text }: { icon: IconSource; time: string; text: string }) {
  const { accent } = usePalette();
  return (
    <View accessible className="flex-row items-center gap-2.5">
      <Icon icon={icon} color={accent} size={18} strokeWidth={1.8} />
      <Text variant="smallStrong" className="min-w-12">
        {time}
      </Text>
      <Text variant="small" tone="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function TrialRows({ product, trialDays }: { product: Product; trialDays: number }) {
  const areNotificationsAllowed = useAreNotificationsAllowed();
  const reminderDay = trialDays - TRIAL_REMINDER_DAYS;
  return (
    <>
      {areNotificationsAllowed && reminderDay > 0 && (
        <ScheduleRow
          icon={Notification01Icon}
          time={`Day ${reminderDay}`}
          text="We remind you the trial is ending"
        />
      )}
      <ScheduleRow
        icon={Calendar03Icon}
        time={`Day ${trialDays}`}
        text={`${formatPrice(product)}, unless you cancel`}
      />
    </>
  );
}

/** What happens, and when, after buying `product`. */
export function BillingSchedule({ product }: { product: Product }) {
  return (
    <Card className="gap-2 rounded-[24px] px-4 py-3">
      <ScheduleRow icon={Tick02Icon} time="Today" text="Everything unlocks" />
      {product.trialDays === null ? (
        <ScheduleRow {...NEXT_STEPS[product.id]} />
      ) : (
        <TrialRows product={product} trialDays={product.trialDays} />
      )}
    </Card>
  );
}
