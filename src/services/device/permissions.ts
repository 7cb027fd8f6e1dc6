import { Platform } from "react-native"
import {
  openSettings,
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestNotifications,
  RESULTS,
} from "react-native-permissions"
import type { PermissionKind, PermissionService } from "./types"

/** Calls `request` without `check`, which on Android never returns "blocked". */
async function requestStatus(kind: PermissionKind): Promise<PermissionStatus> {
  switch (kind) {
    case "camera":
      return request(
        Platform.OS === "ios"
          ? PERMISSIONS.IOS.CAMERA
          : PERMISSIONS.ANDROID.CAMERA
      )
    case "photoLibrary":
      // The system photo picker needs no permission on either platform.
      return RESULTS.GRANTED
    case "notifications":
      return (await requestNotifications(["alert", "badge", "sound"])).status
  }
}

export const permissions: PermissionService = {
  async requestPermission(kind) {
    const status = await requestStatus(kind)
    return status === RESULTS.GRANTED || status === RESULTS.LIMITED
  },
  openSettings: () => openSettings("application"),
}
