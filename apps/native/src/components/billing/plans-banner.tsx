import { useNavigation } from "@react-navigation/native";

import { formatStatusTitle } from "@/domain/premium-status";
import { useClock } from "@/hooks/use-clock";
import { useEntitlementStore } from "@/stores/entitlement-store";

import { HeroBanner } from "../ui/hero-banner";

export function PlansBanner() {
  const navigation = useNavigation();
  const entitlement = useEntitlementStore((state) => state.entitlement);
  const statusTitle = useClock((now) => formatStatusTitle(entitlement, now));

  return (
    <HeroBanner
      title="Plans"
      description={statusTitle}
      onPress={() => navigation.navigate("Plans")}
    />
  );
}
