import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useAppStateEffect } from "./use-app-state";
import { useServices } from "./use-services";

const QUERY_KEY = ["microphonePermission"];

/** `permission` is undefined during the first check. It is rechecked on return from the settings. */
export function useMicrophonePermission() {
  const { voice } = useServices();
  const queryClient = useQueryClient();
  const { data, isError, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: voice.getPermission,
  });
  const request = useMutation({
    mutationFn: voice.requestPermission,
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
  });
  useAppStateEffect("active", () => void refetch());

  return { permission: isError ? "undetermined" : data, requestPermission: () => request.mutate() };
}
