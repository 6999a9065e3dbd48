import { useCalendars, useLocales } from "expo-localization";
import { createContext, type PropsWithChildren, useEffect } from "react";

import { DEFAULT_CURRENCY } from "@/domain/currency";
import { createFormatter, type Formatter } from "@/domain/formatter";
import { updateSettings, useSettingsStore } from "@/stores/settings-store";

import { useRequiredContext } from "./use-required-context";

const FormatContext = createContext<Formatter | null>(null);

export function FormatProvider({ children }: PropsWithChildren) {
  const [{ languageTag, regionCode, decimalSeparator, currencyCode }] = useLocales();
  const [{ uses24hourClock, firstWeekday, timeZone }] = useCalendars();
  const savedCurrency = useSettingsStore((settings) => settings.currency);
  const currency = savedCurrency ?? currencyCode ?? DEFAULT_CURRENCY;

  // Saved once, so that a later change of device region does not relabel the amounts.
  useEffect(() => {
    if (savedCurrency === null) updateSettings({ currency });
  }, [savedCurrency, currency]);

  const locale = {
    languageTag,
    regionCode,
    timeZone,
    decimalSeparator: decimalSeparator ?? ".",
    uses24HourClock: uses24hourClock,
    // expo-localization numbers Sunday as 1.
    firstWeekday: (firstWeekday ?? 2) - 1,
  };
  return <FormatContext value={createFormatter(locale, currency)}>{children}</FormatContext>;
}

/** Money, number and date formats for the device's locale and the chosen currency. */
export function useFormat(): Formatter {
  return useRequiredContext(FormatContext, "FormatContext");
}
