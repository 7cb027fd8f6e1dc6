import { getStateFromPath } from "@react-navigation/native"
import { APP_LINK_PREFIX } from "services/device/constants"

const LINK_PATHS = {
  JobDetail: "jobs/:jobId",
  RequestService: "equipment/:equipmentId/request",
  JoinByInvite: "invite",
}

export type LinkTarget = {
  name: string
  params?: object
}

/** Returns the route that `url` opens, or null for any other text. */
export function parseLink(url: string): LinkTarget | null {
  if (!url.startsWith(APP_LINK_PREFIX)) return null
  const state = getStateFromPath(url.slice(APP_LINK_PREFIX.length), {
    screens: LINK_PATHS,
  })
  const route = state?.routes[0]
  return route ? { name: route.name, params: route.params } : null
}
