import { deviceSystem, type SystemService } from "@/services/system";

export const browserSystem: SystemService = {
  ...deviceSystem,
  openUrl: async (url) => {
    throw new Error(`The preview has no app for ${url}`);
  },
  openSettings: async () => alert("On a phone, this opens Wane’s page in the system settings."),
  setColorScheme: (scheme) => {
    document.documentElement.style.colorScheme = scheme;
  },
};
