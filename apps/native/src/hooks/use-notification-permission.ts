import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import type { NotificationPermission } from "@/services/notifications";
import { incrementRevision } from "@/stores/revision-store";

import { useAppStateEffect } from "./use-app-state";
import { useServices } from "./use-services";

const QUERY_KEY = ["notificationPermission"];

/** Undefined until the system has answered. A failed check counts as "denied". */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });

  // The user may have changed it in the system settings.
  useAppStateEffect("active", () => void refetch({ cancelRefetch: false }));
  return isError ? "denied" : data;
}

export function useAreNotificationsAllowed(): boolean {
  return useNotificationPermission() === "granted";
}

/** Shows the system's prompt while the permission is undetermined. Call it only after a tap. */
export function useRequestNotificationPermission(): () => void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) => {
      queryClient.setQueryData(QUERY_KEY, permission);
      incrementRevision();
    },
  });
  return () => mutate();
}
