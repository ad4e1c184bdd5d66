import { useRuntime } from "../providers/RuntimeProvider";
import type { Toast } from "../stores/stores";

export function useShowToast(): (message: string, action?: Toast["action"]) => void {
  const { stores } = useRuntime();
  return (message, action) => stores.toast.setState({ toast: { message, action } });
}
