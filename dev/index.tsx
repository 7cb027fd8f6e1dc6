// The browser preview's entry point: the real app, with stand-ins for the device.
import "./fonts.css"
import "./phone.css"

import { CommonActions } from "@react-navigation/native"
import App from "App"
import { containerRef } from "navigation/containerRef"
import { createRoot } from "react-dom/client"
import { createApiClient } from "services/api/client"
import { recheckConnection } from "services/connectivity/connectivity"
import type { DeviceServices } from "services/device/types"
import { Session } from "services/session/Session"
import { storage } from "services/storage/storage"
import { apiUrl } from "./apiUrl"
import type { SessionData } from "./previewTypes"
import CardForm from "./standIns/CardForm"
import { createFileService } from "./standIns/files"
import { setFontScale } from "./standIns/fontScale"
import { incomingLinks, links } from "./standIns/links"
import { permissions, setPermission } from "./standIns/permissions"
import { photos } from "./standIns/photos"
import { push } from "./standIns/push"
import QrScanner from "./standIns/QrScanner"
import { sharing } from "./standIns/sharing"
import { tokenStorage } from "./standIns/tokenStorage"

/** Resets storage and signs in, if the URL has a `session` parameter. */
async function applySessionParameter(): Promise<void> {
  const url = new URL(location.href)
  const sessionJson = url.searchParams.get("session")
  if (sessionJson === null) return

  // Otherwise a reload would reset storage again.
  url.searchParams.delete("session")
  history.replaceState(null, "", url.href)

  storage.clearAll()
  const sessionData: SessionData | null = JSON.parse(sessionJson)
  if (sessionData) {
    const session = new Session(createApiClient(apiUrl, fetch), tokenStorage)
    await session.start(sessionData)
  }
}

/** The server is on this machine, so it is reachable even without a network. */
function ignoreBrowserConnectivity(): void {
  Object.defineProperty(navigator, "onLine", { value: true })
  // The browser's offline emulation still dispatches these events.
  window.addEventListener("online", recheckConnection)
  window.addEventListener("offline", recheckConnection)
}

async function main(): Promise<void> {
  ignoreBrowserConnectivity()
  await applySessionParameter()
  await Promise.all([...document.fonts].map((font) => font.load()))

  const services: DeviceServices = {
    apiUrl,
    tokenStorage,
    photos,
    files: await createFileService(),
    permissions,
    push,
    sharing,
    links,
    QrScanner,
    CardForm,
  }
  window.preview = {
    isReady: () => containerRef.isReady(),
    navigate: (routeName, params) =>
      containerRef.dispatch(
        CommonActions.navigate(routeName, params, { pop: true })
      ),
    openLink: incomingLinks.emit,
    recheckConnection,
    setFontScale,
    setPermission,
  }
  createRoot(document.getElementById("root")!).render(
    <App services={services} />
  )
}

main()
