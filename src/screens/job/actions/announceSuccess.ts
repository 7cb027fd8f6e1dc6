import { showToast } from "services/toast/toast"

/** Returns the `mutate` options that show `message` as a toast on success. */
export function announceSuccess(message: string): { onSuccess: () => void } {
  return { onSuccess: () => showToast({ message, tone: "success" }) }
}
