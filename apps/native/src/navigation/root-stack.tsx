import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { LockGate } from "@/components/app-lock/lock-gate";
import { AboutScreen } from "@/screens/about-screen";
import { AddHabitScreen } from "@/screens/add-habit-screen";
import { AlcoholSafetyScreen } from "@/screens/alcohol-safety-screen";
import { AppLockScreen } from "@/screens/app-lock-screen";
import { ArchivedScreen } from "@/screens/archived-screen";
import { CelebrationScreen } from "@/screens/celebration-screen";
import { CurrencyScreen } from "@/screens/currency-screen";
import { DeleteDataScreen } from "@/screens/delete-data-screen";
import { EditHabitScreen } from "@/screens/edit-habit-screen";
import { ExportDataScreen } from "@/screens/export-data-screen";
import { HabitDetailScreen } from "@/screens/habit-detail-screen";
import { HelplinesScreen } from "@/screens/helplines-screen";
import { LegalScreen } from "@/screens/legal-screen";
import { PlanQuestionsScreen } from "@/screens/plan-questions-screen";
import { PlanScreen } from "@/screens/plan-screen";
import { PlansScreen } from "@/screens/plans-screen";
import { RegionScreen } from "@/screens/region-screen";
import { RelapseScreen } from "@/screens/relapse-screen";
import { RemindersScreen } from "@/screens/reminders-screen";
import { RestoreDataScreen } from "@/screens/restore-data-screen";
import { SosScreen } from "@/screens/sos-screen";
import { TimelineScreen } from "@/screens/timeline-screen";
import { TourScreen } from "@/screens/tour-screen";
import { VoiceReasonScreen } from "@/screens/voice-reason-screen";
import { WidgetScreen } from "@/screens/widget-screen";
import { useSettingsStore } from "@/stores/settings-store";

import { MainDrawer } from "./main-drawer";
import type { StackRoutes } from "./routes";

const Stack = createNativeStackNavigator<StackRoutes>();

// These show nothing personal while the app is locked.
const UNLOCKED_ROUTES: (keyof StackRoutes)[] = ["Sos", "Helplines", "AlcoholSafety", "Region"];

export function RootStack() {
  const isTourDone = useSettingsStore((settings) => settings.isTourDone);

  return (
    <Stack.Navigator
      initialRouteName={isTourDone ? "Main" : "Tour"}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) =>
        UNLOCKED_ROUTES.includes(route.name) ? children : <LockGate>{children}</LockGate>
      }
    >
      <Stack.Screen name="Main" component={MainDrawer} />
      <Stack.Screen name="Tour" component={TourScreen} />
      <Stack.Screen
        name="HabitDetail"
        component={HabitDetailScreen}
        getId={({ params }) => params.habitId}
      />
      <Stack.Screen name="Timeline" component={TimelineScreen} />
      <Stack.Screen name="Archived" component={ArchivedScreen} />
      <Stack.Screen name="Helplines" component={HelplinesScreen} />
      <Stack.Screen name="AlcoholSafety" component={AlcoholSafetyScreen} />
      <Stack.Screen name="Region" component={RegionScreen} />
      <Stack.Screen name="Currency" component={CurrencyScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="VoiceReason" component={VoiceReasonScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="PlanQuestions" component={PlanQuestionsScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="Widget" component={WidgetScreen} />
      <Stack.Screen name="AppLock" component={AppLockScreen} />
      <Stack.Screen name="ExportData" component={ExportDataScreen} />
      <Stack.Screen name="RestoreData" component={RestoreDataScreen} />
      <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Group screenOptions={{ animation: "slide_from_bottom", animationDuration: 300 }}>
        <Stack.Screen name="AddHabit" component={AddHabitScreen} />
        <Stack.Screen name="EditHabit" component={EditHabitScreen} />
        <Stack.Screen name="Relapse" component={RelapseScreen} />
        <Stack.Screen name="Plans" component={PlansScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={{ animation: "fade", animationDuration: 200 }}>
        {/* On iOS 26 a swipe from anywhere goes back, which would end a session by accident. */}
        <Stack.Screen
          name="Sos"
          component={SosScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Celebration" component={CelebrationScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
