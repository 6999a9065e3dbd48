import { View } from "react-native";

import { PlansHeader } from "@/components/billing/plans-header";
import { PlansOffer } from "@/components/billing/plans-offer";
import { PremiumOverview } from "@/components/billing/premium-overview";
import { useCheckout } from "@/components/billing/use-checkout";
import { Notice } from "@/components/ui/notice";
import type { PremiumFeature } from "@/domain/access";
import { useAccess } from "@/hooks/use-access";
import type { ScreenProps } from "@/navigation/routes";

const DEFAULT_HEADLINE = "More help for the long run.";

const HEADLINES: Record<PremiumFeature, string> = {
  habits: "Quit more than one\u00A0thing.",
  timeline: "See the whole road ahead.",
  insights: "Learn when your cravings come.",
  voice: "Hear your own reason to stop.",
  plan: "Get a plan made for you.",
  widget: "Keep your streak in sight.",
  themes: "Make Wane feel like yours.",
};

export function PlansScreen({ route }: ScreenProps<"Plans">) {
  const feature = route.params?.feature;
  const { isPremium } = useAccess();
  const { message, isPurchasing, isRestoring, startPurchase, startRestore } = useCheckout();
  const isBusy = isPurchasing || isRestoring;
  const notice = message && <Notice tone={message.tone}>{message.text}</Notice>;

  return (
    <View className="flex-1 bg-background">
      <PlansHeader isRestoring={isRestoring} isRestoreDisabled={isBusy} onRestore={startRestore} />
      {isPremium ? (
        <PremiumOverview notice={notice} />
      ) : (
        <PlansOffer
          headline={feature ? HEADLINES[feature] : DEFAULT_HEADLINE}
          notice={notice}
          isPurchasing={isPurchasing}
          isDisabled={isBusy}
          onPurchase={startPurchase}
        />
      )}
    </View>
  );
}
