import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app";
import { createDeviceServices } from "@/services/services";
import { registerWidget } from "@/widget/register-widget";

const services = createDeviceServices(process.env.EXPO_PUBLIC_SERVER_URL);

registerRootComponent(() => createElement(App, { services }));
registerWidget();
