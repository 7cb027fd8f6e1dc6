import NetInfo from "@react-native-community/netinfo"
import { focusManager, onlineManager } from "@tanstack/react-query"
import { AppState } from "react-native"

/**
 * Keeps TanStack's `onlineManager` true to whether the API answers, so that a
 * captive portal or a stopped server counts as offline.
 */
export function watchConnection(apiUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) =>
      response.ok && (await response.json()).status === "ok",
    useNativeReachability: false,
  })
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    // Null means that a check is running.
    if (typeof isInternetReachable === "boolean") {
      onlineManager.setOnline(isInternetReachable)
    }
  })
}

export function recheckConnection(): void {
  NetInfo.refresh()
}

/** iOS is `inactive` during Face ID and alerts, which still counts as focused. */
export function watchAppFocus(): () => void {
  const subscription = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state !== "background")
  )
  return () => subscription.remove()
}
