import { createNavigationContainerRef } from "@react-navigation/native";

import type { StackRoutes } from "./routes";

/** For navigation that starts outside a screen: a notification, a quick action, a resumed SOS. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
