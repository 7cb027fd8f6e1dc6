import { getStateFromPath } from "@react-navigation/native"
import { APP_LINK_PREFIX } from "services/device/constants"

const LINK_PATHS = {
  JobDetail: "jobs/:jobId",
  RequestService: "equipment/:equipmentId/request",
  JoinByInvite: "invite",
  Notifications: "notifications",
}

// Any host matches, so that a printed label outlives a change of domain.
const PUBLIC_LINK_PREFIX = /^https?:\/\/[^/]+\/open\//

export type LinkTarget = {
  name: string
  params?: object
}

/** Returns the route that `url` opens, or null for any other text. */
export function parseLink(url: string): LinkTarget | null {
  const appLink = url
    .replace(PUBLIC_LINK_PREFIX, APP_LINK_PREFIX)
    // A public link keeps an invite's parameters in the fragment, out of logs.
    .replace("/invite#", "/invite?")
  if (!appLink.startsWith(APP_LINK_PREFIX)) return null
  const state = getStateFromPath(appLink.slice(APP_LINK_PREFIX.length), {
    screens: LINK_PATHS,
  })
  const route = state?.routes[0]
  return route ? { name: route.name, params: route.params } : null
}
