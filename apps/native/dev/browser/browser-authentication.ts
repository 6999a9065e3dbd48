import type { AuthenticationService } from "@/services/authentication";

export const browserAuthentication: AuthenticationService = {
  isAvailable: async () => true,
  authenticate: async () => confirm("Stand-in for the phone’s passcode. Unlock?"),
  setAppSwitcherHidden: async () => {},
};
