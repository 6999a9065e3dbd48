import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { PremiumFeature } from "@/domain/access";
import type { Milestone } from "@/domain/milestones";

export type TabRoutes = {
  Home: undefined;
  Insights: undefined;
  Resources: undefined;
  Settings: undefined;
};

export type DrawerRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type StackRoutes = {
  Main: NavigatorScreenParams<DrawerRoutes> | undefined;
  AddHabit: undefined;
  EditHabit: { habitId: string };
  HabitDetail: { habitId: string };
  Timeline: { habitId: string };
  Celebration: { habitId: string; milestone: Milestone };
  Relapse: { habitId: string; isFromSos?: boolean };
  Archived: undefined;
  Sos: { habitId?: string } | undefined;
  Helplines: undefined;
  AlcoholSafety: undefined;
  Region: undefined;
  Currency: undefined;
  Plans: { feature?: PremiumFeature } | undefined;
  Legal: { document: "terms" | "privacy" };
  VoiceReason: undefined;
  Plan: { habitId?: string } | undefined;
  PlanQuestions: { habitId: string };
  Tour: { isReplay?: boolean } | undefined;
  Reminders: undefined;
  Widget: undefined;
  AppLock: undefined;
  ExportData: undefined;
  RestoreData: undefined;
  DeleteData: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
