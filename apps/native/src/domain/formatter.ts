import { getCurrencyDecimals, roundToDecimals } from "./currency";

export type DeviceLocale = {
  languageTag: string;
  regionCode: string | null;
  decimalSeparator: string;
  /** Null leaves the choice to `languageTag`. */
  uses24HourClock: boolean | null;
  /** 0 is Sunday. */
  firstWeekday: number;
  timeZone: string | null;
};

export type Formatter = ReturnType<typeof createFormatter>;

/** Intl constructors are slow on Android, so each format is built on first use and kept. */
function createLazily<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

export function createFormatter(locale: DeviceLocale, currency: string) {
  const { languageTag, uses24HourClock } = locale;
  const decimals = getCurrencyDecimals(currency);

  function createNumberFormat(fractionDigits: number, options: Intl.NumberFormatOptions) {
    const getFormat = createLazily(
      () =>
        new Intl.NumberFormat(languageTag, { maximumFractionDigits: fractionDigits, ...options }),
    );
    return (value: number) => getFormat().format(roundToDecimals(value, fractionDigits));
  }

  function createMoneyFormat(fractionDigits: number) {
    return createNumberFormat(fractionDigits, {
      style: "currency",
      currency,
      minimumFractionDigits: fractionDigits,
    });
  }

  function createDateFormat(options: Intl.DateTimeFormatOptions) {
    const getFormat = createLazily(() => new Intl.DateTimeFormat(languageTag, options));
    return (instant: number) => getFormat().format(instant);
  }

  const hour: Intl.DateTimeFormatOptions = { hour: "numeric" };
  if (uses24HourClock !== null) hour.hourCycle = uses24HourClock ? "h23" : "h12";
  const date: Intl.DateTimeFormatOptions = { day: "numeric", month: "short", year: "numeric" };
  const formatWholeMoney = createMoneyFormat(0);

  return {
    locale,
    currency,
    formatMoney: createMoneyFormat(decimals),
    formatWholeMoney,
    // Hermes on iOS has no formatToParts, so the symbol is what remains without the digits.
    getCurrencySymbol: () => formatWholeMoney(0).replace(/[\s0٠۰०০]/g, ""),
    formatNumber: createNumberFormat(2, {}),
    formatDate: createDateFormat(date),
    formatDateTime: createDateFormat({ ...date, ...hour, minute: "2-digit" }),
    formatDayAndMonth: createDateFormat({ day: "numeric", month: "short" }),
    formatLongDay: createDateFormat({ weekday: "long", day: "numeric", month: "long" }),
    formatWeekday: createDateFormat({ weekday: "short" }),
    formatWeekdayInitial: createDateFormat({ weekday: "narrow" }),
    formatTime: createDateFormat({ ...hour, minute: "2-digit" }),
    formatHour: createDateFormat(hour),
  };
}
