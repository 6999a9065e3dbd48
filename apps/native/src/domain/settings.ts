export const THEME_NAMES = ["light", "dark", "ocean", "forest"] as const;

export type ThemeName = (typeof THEME_NAMES)[number];

export type Settings = {
  /** The user's choice. `getEffectiveTheme` gives the theme on screen. */
  theme: ThemeName;
  /** An ISO 4217 code. Null until the first launch copies the device's. */
  currency: string | null;
  isTourDone: boolean;
  /** Local time of the daily reminder as "HH:mm", or null when it is off. */
  reminderTime: string | null;
  isMilestoneReminderEnabled: boolean;
  isPeakHourReminderEnabled: boolean;
  /** Whether the user has answered or dismissed the offer of reminders on Home. */
  isReminderOfferDismissed: boolean;
  leadHabitId: string | null;
  widgetHabitId: string | null;
  isWidgetNameVisible: boolean;
  /** Null follows the device's region. */
  helplineRegion: string | null;
  isAppLockEnabled: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  theme: "light",
  currency: null,
  isTourDone: false,
  reminderTime: null,
  isMilestoneReminderEnabled: true,
  isPeakHourReminderEnabled: false,
  isReminderOfferDismissed: false,
  leadHabitId: null,
  widgetHabitId: null,
  isWidgetNameVisible: false,
  helplineRegion: null,
  isAppLockEnabled: false,
};
