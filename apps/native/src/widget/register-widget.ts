import { registerWidgetTaskHandler } from "react-native-android-widget";

import { renderStoredWidget } from "./render-widget";

/** Android runs the handler headless: when a widget is added or resized, and every 30 minutes. */
export function registerWidget(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(renderStoredWidget(widgetInfo)),
  );
}
