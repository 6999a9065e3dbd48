import HeartCheckIcon from "@hugeicons/core-free-icons/HeartCheckIcon";
import Home09Icon from "@hugeicons/core-free-icons/Home09Icon";
import PieChartIcon from "@hugeicons/core-free-icons/PieChartIcon";
import Settings01Icon from "@hugeicons/core-free-icons/Settings01Icon";
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconSource } from "@/components/ui/icon";
import { usePalette } from "@/hooks/use-theme";
import { HomeScreen } from "@/screens/home-screen";
import { InsightsScreen } from "@/screens/insights-screen";
import { ResourcesScreen } from "@/screens/resources-screen";
import { SettingsScreen } from "@/screens/settings-screen";

import type { TabRoutes } from "./routes";

const Tabs = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 58;

function createTabOptions(label: string, icon: IconSource): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ color, focused }) => (
      <Icon icon={icon} color={color} size={24} strokeWidth={focused ? 2 : 1.5} />
    ),
  };
}

export function MainTabs() {
  const { muted } = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontFamily: "Raleway_600SemiBold", fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions("Home", Home09Icon)}
      />
      <Tabs.Screen
        name="Insights"
        component={InsightsScreen}
        options={createTabOptions("Insights", PieChartIcon)}
      />
      <Tabs.Screen
        name="Resources"
        component={ResourcesScreen}
        options={createTabOptions("Resources", HeartCheckIcon)}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions("Settings", Settings01Icon)}
      />
    </Tabs.Navigator>
  );
}
