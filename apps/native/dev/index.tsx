import { registerRootComponent } from "expo";
import { lazy } from "react";
import { Platform } from "react-native";

import { registerWidget } from "@/widget/register-widget";

const DevRoot = lazy(async () => {
  if (Platform.OS !== "web") return import("./phone-root");

  // Skia must be loaded before any module that draws with it is imported.
  const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web");
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  return import("./browser/browser-root");
});

registerRootComponent(DevRoot);
if (Platform.OS !== "web") registerWidget();
