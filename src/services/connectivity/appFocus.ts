import { focusManager } from "@tanstack/react-query"
import { AppState, type AppStateStatus } from "react-native"
import { recheckConnection } from "./connectivity"

function updateFocus(state: AppStateStatus): void {
  // iOS is `inactive` during Face ID and alerts, which still counts as focused.
  focusManager.setFocused(state !== "background")
}

function handleAppState(state: AppStateStatus): void {
  updateFocus(state)
  // iOS reports no network change to an app in the background.
  if (state === "active") recheckConnection()
}

/** Syncs TanStack's `focusManager` with `AppState`. */
export function watchAppFocus(): () => void {
  // A recreated Android activity reuses the JavaScript context, and is already
  // active when it mounts the app again.
  updateFocus(AppState.currentState)
  const subscription = AppState.addEventListener("change", handleAppState)
  return () => subscription.remove()
}
