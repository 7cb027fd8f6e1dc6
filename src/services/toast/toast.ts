import { useSyncExternalStore } from "react"
import { createEmitter } from "utils/createEmitter"

type Toast = {
  message: string
  tone?: "success" | "error"
  action?: { label: string; onPress(): void }
}

const changes = createEmitter()
let currentToast: Toast | null = null

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  currentToast = toast
  changes.emit()
}

export function dismissToast(): void {
  currentToast = null
  changes.emit()
}

export function useCurrentToast(): Toast | null {
  return useSyncExternalStore(changes.subscribe, () => currentToast)
}
