import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";

import { type LaunchTarget, parseLaunchTarget } from "@/domain/launch-target";
import { useSettingsStore } from "@/stores/settings-store";

import type { StackRoutes } from "./routes";

const CONFIG = { screens: { Sos: "sos", HabitDetail: "habit/:habitId" } };

/** React Navigation matches any route by its name, with any params. Only these are trusted. */
function parseLinkPath(path: string): LaunchTarget | null {
  if (path === "log-craving") return { type: "logCraving" };
  const [route] = getStateFromPath(path, CONFIG)?.routes ?? [];
  if (route?.name === "Sos") return parseLaunchTarget({ ...route.params, type: "sos" });
  if (route?.name === "HabitDetail") return parseLaunchTarget({ ...route.params, type: "habit" });
  return null;
}

/** `url` is like "wane://habit/ID". Null when it names no linkable screen. */
export function parseLink(url: string): LaunchTarget | null {
  return parseLinkPath(url.replace(/^[^:]+:\/+/, ""));
}

/** The stack that the app starts with. Undefined gives the usual first screen. */
function getInitialState(path: string) {
  const target = parseLinkPath(path);
  const { isTourDone } = useSettingsStore.getState();

  if (target?.type === "sos") {
    const sosRoute = { name: "Sos", params: { habitId: target.habitId } };
    return { routes: [{ name: isTourDone ? "Main" : "Tour" }, sosRoute] };
  }
  if (target?.type === "habit" && isTourDone) {
    const habitRoute = { name: "HabitDetail", params: { habitId: target.habitId } };
    return { routes: [{ name: "Main" }, habitRoute] };
  }
  return undefined;
}

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [createURL("/")],
  config: CONFIG,
  getStateFromPath: getInitialState,
  // A link to the running app goes through `useLaunchActions`, which protects an SOS session.
  subscribe: () => undefined,
};
