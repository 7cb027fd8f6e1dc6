import NetInfo from "@react-native-community/netinfo"
import { onlineManager } from "@tanstack/react-query"

/** Shorter than a request's timeout, since each failed request restarts the check. */
const HEALTH_CHECK_TIMEOUT_MS = 10_000

/**
 * Syncs TanStack's `onlineManager` with the reachability of `apiUrl`, so that a
 * captive portal or a stopped server counts as offline.
 */
export function watchConnection(apiUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) =>
      response.ok && (await response.json()).status === "ok",
    reachabilityRequestTimeout: HEALTH_CHECK_TIMEOUT_MS,
    // On Android this option needs the NetInfo patch. See docs/phones.md.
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
