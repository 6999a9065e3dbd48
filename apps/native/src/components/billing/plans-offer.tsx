import RefreshIcon from "@hugeicons/core-free-icons/RefreshIcon";
import Store01Icon from "@hugeicons/core-free-icons/Store01Icon";
import WifiOff01Icon from "@hugeicons/core-free-icons/WifiOff01Icon";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import type { ProductId } from "@/domain/entitlement";
import { formatPurchaseLabel, formatRenewalTerms, PRODUCT_IDS } from "@/domain/products";
import { useProducts } from "@/hooks/use-billing";
import { useIsCompact } from "@/hooks/use-is-compact";
import { usePalette } from "@/hooks/use-theme";
import { getBillingErrorCode } from "@/services/billing";

import { WavesMark } from "../art/waves-mark";
import { Button } from "../ui/button";
import { Text } from "../ui/text";
import { BenefitGrid, BenefitList } from "./benefits";
import { BillingSchedule } from "./billing-schedule";
import { PlansLayout } from "./plans-layout";
import { ProductPicker } from "./product-picker";
import { StatusCard } from "./status-card";

const OFFLINE_CARD = {
  icon: WifiOff01Icon,
  title: "The store is out of reach",
  detail: "Check your connection, then retry. Your streak, SOS and the helplines work offline.",
};
const UNAVAILABLE_CARD = {
  icon: Store01Icon,
  title: "Plans are unavailable",
  detail: "The store has no prices right now. One habit, SOS and helplines are always free.",
};

function FreeTierNote() {
  const { muted } = usePalette();
  return (
    <View className="flex-row items-center justify-center gap-2">
      <WavesMark size={16} color={muted} />
      <Text variant="small" tone="muted" className="shrink">
        One habit, SOS and helplines are always free.
      </Text>
    </View>
  );
}

function ProductPlaceholders() {
  return (
    <View aria-hidden className="gap-3 pt-3">
      <View className="flex-row gap-2">
        {PRODUCT_IDS.map((id) => (
          <View key={id} className="h-[134px] flex-1 rounded-[24px] bg-surface-muted" />
        ))}
      </View>
      <View className="h-[70px] rounded-[24px] bg-surface-muted" />
    </View>
  );
}

type PlansOfferProps = {
  headline: string;
  /** The outcome of the last purchase or restore. */
  notice: ReactNode;
  isPurchasing: boolean;
  isDisabled: boolean;
  onPurchase: (productId: ProductId) => void;
};

/** Plans on the free tier: loading, unavailable, or the store's products. */
export function PlansOffer({
  headline,
  notice,
  isPurchasing,
  isDisabled,
  onPurchase,
}: PlansOfferProps) {
  const { data: products = [], error, isLoading, refetch } = useProducts();
  const [selectedId, setSelectedId] = useState<ProductId>("yearly");
  // On a short screen the prices come first, so that they show without scrolling.
  const isCompact = useIsCompact();
  const product = products.find(({ id }) => id === selectedId) ?? products[0];

  if (isLoading) {
    const footer = <Button isBusy label="Getting prices" variant="secondary" onPress={() => {}} />;
    return (
      <PlansLayout headline={headline} notice={notice} footer={footer}>
        {!isCompact && <BenefitGrid />}
        <ProductPlaceholders />
        {isCompact && <BenefitGrid />}
        <FreeTierNote />
      </PlansLayout>
    );
  }

  if (!product) {
    const footer = <Button label="Retry" icon={RefreshIcon} onPress={() => refetch()} />;
    return (
      <PlansLayout headline={headline} notice={notice} footer={footer}>
        <StatusCard
          {...(getBillingErrorCode(error) === "offline" ? OFFLINE_CARD : UNAVAILABLE_CARD)}
        />
        <BenefitList label="In Premium" />
      </PlansLayout>
    );
  }

  const footer = (
    <>
      <Button
        label={isPurchasing ? "Waiting for the store" : formatPurchaseLabel(product)}
        isBusy={isPurchasing}
        isDisabled={isDisabled}
        onPress={() => onPurchase(product.id)}
      />
      <Text variant="small" tone="muted" maxFontSizeMultiplier={1.5} className="text-center">
        {formatRenewalTerms(product)}
      </Text>
    </>
  );
  return (
    <PlansLayout headline={headline} notice={notice} footer={footer}>
      {!isCompact && <BenefitGrid />}
      <ProductPicker
        products={products}
        selectedId={product.id}
        isDisabled={isDisabled}
        onSelect={setSelectedId}
      />
      <BillingSchedule product={product} />
      {isCompact && <BenefitGrid />}
      <FreeTierNote />
    </PlansLayout>
  );
}
