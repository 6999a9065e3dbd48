import { LockedInsights } from "@/components/insights/locked-insights";
import { PremiumInsights } from "@/components/insights/premium-insights";
import { useAccess } from "@/hooks/use-access";

export function InsightsScreen() {
  return useAccess().isPremium ? <PremiumInsights /> : <LockedInsights />;
}
