import { useNavigation } from "@react-navigation/native";

import { useRequirePremium } from "./use-access";

/** Without `habitId`, the plan screen starts on the lead habit and lets the user switch. */
export function useOpenPlan(): (habitId?: string) => void {
  const navigation = useNavigation();
  const requirePremium = useRequirePremium();
  return (habitId) => requirePremium("plan", () => navigation.navigate("Plan", { habitId }));
}
