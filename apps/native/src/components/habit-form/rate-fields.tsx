import PiggyBankIcon from "@hugeicons/core-free-icons/PiggyBankIcon";
import { useStore } from "@tanstack/react-form";
import { View } from "react-native";

import { parseDailyAmount, parseDailySpend } from "@/domain/decimal-input";
import { KIND_DETAILS } from "@/domain/habit";
import { useFormat } from "@/hooks/use-format";

import { Chip, RadioGroup } from "../ui/chip";
import { DecimalField } from "../ui/decimal-field";
import { Notice } from "../ui/notice";
import { Section } from "../ui/section";
import { Text } from "../ui/text";
import { getUnit } from "./habit-form-values";
import type { HabitFormApi } from "./use-habit-form";

const DAYS_PER_YEAR = 365;

/** The daily spend and amount, and what the spend adds up to in a year. */
export function RateFields({ form }: { form: HabitFormApi }) {
  const format = useFormat();
  const values = useStore(form.store, (state) => state.values);
  const unit = getUnit(values);
  const yearlySaving = (parseDailySpend(values.spendText, format).value ?? 0) * DAYS_PER_YEAR;

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <form.Field
          name="spendText"
          validators={{ onDynamic: ({ value }) => parseDailySpend(value, format).problem }}
        >
          {({ state, handleChange }) => (
            <Section label="Daily spend" error={state.meta.errors[0]} className="grow basis-40">
              <DecimalField
                label="Daily spend"
                placeholder="0"
                value={state.value}
                onChangeText={handleChange}
                hasError={state.meta.errors.length > 0}
                prefix={
                  <Text variant="figureMedium" tone="muted">
                    {format.getCurrencySymbol()}
                  </Text>
                }
              />
            </Section>
          )}
        </form.Field>
        <form.Field
          name="amountText"
          validators={{ onDynamic: ({ value }) => parseDailyAmount(value, format).problem }}
        >
          {({ state, handleChange }) => (
            <Section
              label="Per day, optional"
              error={state.meta.errors[0]}
              className="grow basis-40"
            >
              <DecimalField
                label="Per day, optional"
                placeholder="0"
                value={state.value}
                onChangeText={handleChange}
                hasError={state.meta.errors.length > 0}
                suffix={
                  <Text tone="muted" maxFontSizeMultiplier={1.3}>
                    {unit}
                  </Text>
                }
              />
            </Section>
          )}
        </form.Field>
      </View>
      {values.kind !== null && values.amountText !== "" && (
        <RadioGroup label="Unit">
          {KIND_DETAILS[values.kind].units.map((option) => (
            <Chip
              key={option}
              label={option}
              isSelected={option === unit}
              onPress={() => form.setFieldValue("unit", option)}
            />
          ))}
        </RadioGroup>
      )}
      {yearlySaving > 0 && (
        <Notice tone="success" icon={PiggyBankIcon}>
          That’s {format.formatWholeMoney(yearlySaving)} back in a year.
        </Notice>
      )}
    </>
  );
}
