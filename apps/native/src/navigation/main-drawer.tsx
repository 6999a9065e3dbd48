import { createDrawerNavigator } from "@react-navigation/drawer";
import { useWindowDimensions } from "react-native";

import { DrawerContent } from "@/components/shell/drawer-content";
import { usePalette } from "@/hooks/use-theme";

import { MainTabs } from "./main-tabs";
import type { DrawerRoutes } from "./routes";

const Drawer = createDrawerNavigator<DrawerRoutes>();

export function MainDrawer() {
  const { background } = usePalette();
  const { width } = useWindowDimensions();

  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerContent {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        overlayAccessibilityLabel: "Close menu",
        drawerStyle: {
          width: Math.min(width - 48, 316),
          backgroundColor: background,
          borderTopRightRadius: 32,
          borderBottomRightRadius: 32,
        },
      }}
    >
      <Drawer.Screen name="Tabs" component={MainTabs} />
    </Drawer.Navigator>
  );
}
