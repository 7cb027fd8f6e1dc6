import type { Schemas } from "services/api/types"
import type { PermissionKind } from "services/device/types"

export type SessionData = Schemas["Session"]

/** The preview's API for the frame's panel and for Playwright. */
type PreviewControls = {
  isReady(): boolean
  navigate(routeName: string, params?: object): void
  openLink(url: string): void
  recheckConnection(): void
  setFontScale(fontScale: number): void
  setPermission(kind: PermissionKind, isGranted: boolean): void
}

declare global {
  interface Window {
    preview?: PreviewControls
  }
}
