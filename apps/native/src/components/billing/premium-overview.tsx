import CrownIcon from "@hugeicons/core-free-icons/CrownIcon";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { formatStatusDetail, formatStatusTitle } from "@/domain/premium-status";
import { useClock } from "@/hooks/use-clock";
import { useFormat } from "@/hooks/use-format";
import { useServices } from "@/hooks/use-services";
import { useShowToast } from "@/hooks/use-show-toast";
import { useEntitlementStore } from "@/stores/entitlement-store";

import { Button } from "../ui/button";
import { BenefitList } from "./benefits";
import { PlansLayout } from "./plans-layout";
import { StatusCard } from "./status-card";

const SUBSCRIPTIONS_URL = Platform.select({
  ios: "https://apps.apple.com/account/subscriptions",
  default: "https://play.google.com/store/account/subscriptions",
});

function ManageSubscriptionButton() {
  const { system } = useServices();
  const showToast = useShowToast();

  function openSubscriptions() {
    system
      .openUrl(SUBSCRIPTIONS_URL)
      .catch(() => showToast("Open your phone’s store app and look under Subscriptions."));
  }

  return <Button label="Manage subscription" variant="secondary" onPress={openSubscriptions} />;
}

/** Plans for a user with a trial, a subscription or a lifetime purchase. */
export function PremiumOverview({ notice }: { notice: ReactNode }) {
  const format = useFormat();
  const entitlement = useEntitlementStore((state) => state.entitlement);
  const title = useClock((now) => formatStatusTitle(entitlement, now));
  const detail = useClock((now) => formatStatusDetail(entitlement, now, format));

  return (
    <PlansLayout
      headline="Everything is unlocked."
      notice={notice}
      footer={entitlement.product !== "lifetime" && <ManageSubscriptionButton />}
    >
      <StatusCard icon={CrownIcon} title={title} detail={detail} />
      <BenefitList label="Yours to use" />
    </PlansLayout>
  );
}
