import { useSyncExternalStore } from "react"
import { createEmitter } from "utils/createEmitter"

type Toast = {
  message: string
  tone?: "success" | "error"
  action?: { label: string; onPress(): void }
}

const changes = createEmitter()
let currentToast: Toast | null = null

/** Replaces the current toast with `toast`. */
export function showToast(toast: Toast): void {
  currentToast = toast
  changes.emit()
}

export function dismissToast(): void {
  currentToast = null
  changes.emit()
}

export function dismissErrorToast(): void {
  if (currentToast?.tone === "error") dismissToast()
}

export function useCurrentToast(): Toast | null {
  return useSyncExternalStore(changes.subscribe, () => currentToast)
}
