import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";

import type { StackRoutes } from "./routes";

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [createURL("/")],
  config: {
    initialRouteName: "Main",
    screens: { Sos: "sos", HabitDetail: "habit/:habitId" },
  },
};
