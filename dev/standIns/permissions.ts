import type { PermissionKind, PermissionService } from "services/device/types"

export function isPermissionGranted(kind: PermissionKind): boolean {
  return localStorage.getItem(`preview.permission.${kind}`) !== "false"
}

export function setPermission(kind: PermissionKind, isGranted: boolean): void {
  localStorage.setItem(`preview.permission.${kind}`, String(isGranted))
}

export const permissions: PermissionService = {
  requestPermission: async (kind) => isPermissionGranted(kind),
  async openSettings() {
    // eslint-disable-next-line no-alert
    alert("A phone opens Settings here. Use the panel beside the preview.")
  },
}
