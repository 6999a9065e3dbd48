import { View } from "react-native";

import type { ProductId } from "@/domain/entitlement";
import { formatPrice, getYearlySavingPercent, type Product } from "@/domain/products";
import { formatCount } from "@/domain/wording";

import { RadioGroup } from "../ui/chip";
import { Selectable, type SelectableProps } from "../ui/selectable";
import { Text } from "../ui/text";

const PRODUCT_TEXTS = {
  monthly: { name: "Monthly", period: "per month", note: "Auto-renews" },
  yearly: { name: "Yearly", period: "per year", note: "Auto-renews" },
  lifetime: { name: "Lifetime", period: "one time", note: "No renewal" },
};

type ProductCardProps = Omit<SelectableProps, "label"> & {
  product: Product;
  savingPercent: number | null;
};

function ProductCard({ product, savingPercent, ...props }: ProductCardProps) {
  const { name, period, note } = PRODUCT_TEXTS[product.id];
  const noteText =
    product.trialDays === null ? note : `${formatCount(product.trialDays, "day")} free`;
  const savingText = savingPercent === null ? null : `Save ${savingPercent}%`;
  const tone = props.isSelected ? "accent" : "default";

  return (
    <Selectable
      label={[name, formatPrice(product), noteText, savingText].filter(Boolean).join(", ")}
      className="mt-3 max-w-full min-w-[31.4%] grow items-center rounded-[24px] px-1 pt-5 pb-3.5"
      {...props}
    >
      {savingText !== null && (
        <View className="absolute -top-3 rounded-full bg-accent px-2.5 py-[3px]">
          <Text variant="smallStrong" tone="onAccent" maxFontSizeMultiplier={1.3}>
            {savingText}
          </Text>
        </View>
      )}
      <Text variant="strong" tone={tone}>
        {name}
      </Text>
      <Text variant="figure" className="pt-1">
        {product.priceText}
      </Text>
      <Text variant="small" tone="muted">
        {period}
      </Text>
      <Text variant="smallStrong" tone={tone} className="pt-2">
        {noteText}
      </Text>
    </Selectable>
  );
}

type ProductPickerProps = {
  products: Product[];
  selectedId: ProductId;
  isDisabled: boolean;
  onSelect: (productId: ProductId) => void;
};

/** Side by side. A long price or large text wraps a card to the next row. */
export function ProductPicker({ products, selectedId, isDisabled, onSelect }: ProductPickerProps) {
  return (
    <RadioGroup label="Plans">
      {products.map((product) => (
        <ProductCard
          key={product.id}
          product={product}
          savingPercent={product.id === "yearly" ? getYearlySavingPercent(products) : null}
          isSelected={product.id === selectedId}
          disabled={isDisabled}
          onPress={() => onSelect(product.id)}
        />
      ))}
    </RadioGroup>
  );
}
