import { useNavigation } from "@react-navigation/native";

import { type Access, getAccess, type PremiumFeature } from "@/domain/access";
import { useClockStore } from "@/stores/clock-store";
import { useEntitlementStore } from "@/stores/entitlement-store";
import { useUpgradeStore } from "@/stores/upgrade-store";

export function useAccess(): Access {
  const entitlement = useEntitlementStore((state) => state.entitlement);
  return useClockStore(({ now }) => getAccess(entitlement, now));
}

/** Runs `action` at once with premium. Otherwise opens Plans, which runs it after a purchase. */
export function useRequirePremium(): (feature: PremiumFeature, action?: () => void) => void {
  const navigation = useNavigation();
  const { isPremium } = useAccess();

  return (feature, action) => {
    if (isPremium) return action?.();
    useUpgradeStore.setState({ pendingAction: action ?? null });
    navigation.navigate("Plans", { feature });
  };
}
