import { Toast, useToast } from "heroui-native/toast";

import { announceOnIos } from "./use-announcement";

export function useShowToast(): (message: string) => void {
  const { toast } = useToast();
  return (message) => {
    // The id keeps a repeated message from stacking.
    toast.show({
      id: message,
      component: (props) => (
        <Toast {...props} className="border border-accent">
          <Toast.Title>{message}</Toast.Title>
        </Toast>
      ),
    });
    announceOnIos(message);
  };
}
