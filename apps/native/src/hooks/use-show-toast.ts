import { useToast } from "heroui-native/toast";

import { announceOnIos } from "./use-announcement";

export function useShowToast(): (message: string) => void {
  const { toast } = useToast();
  return (message) => {
    // The id keeps a repeated message from stacking.
    toast.show({ id: message, label: message });
    announceOnIos(message);
  };
}
