import { useToast } from "heroui-native/toast";

export function useShowToast(): (message: string) => void {
  const { toast } = useToast();
  // The id keeps a repeated message from stacking.
  return (message) => void toast.show({ id: message, label: message });
}
