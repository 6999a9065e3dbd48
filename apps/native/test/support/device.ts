declare const setProcessTimeZone: (timeZone: string) => void;

const DEFAULT_LOCALE = {
  languageTag: "en-US",
  regionCode: "US",
  currencyCode: "USD",
  decimalSeparator: ".",
  uses24hourClock: false,
  firstWeekday: 1,
  timeZone: "UTC",
};

/** What expo-localization reports. */
export const deviceLocale = { ...DEFAULT_LOCALE };

export function setDeviceLocale(changes: Partial<typeof DEFAULT_LOCALE> = {}) {
  Object.assign(deviceLocale, DEFAULT_LOCALE, changes);
  setProcessTimeZone(deviceLocale.timeZone);
}

export function setTimeZone(timeZone: string) {
  setDeviceLocale({ ...deviceLocale, timeZone });
}
