import { getStateFromPath } from "@react-navigation/native"

const LINK_PREFIX = "pilotlight://"

const LINK_PATHS = {
  JobDetail: "jobs/:jobId",
  RequestService: "equipment/:equipmentId/request",
  JoinByInvite: "invite",
}

export interface LinkTarget {
  name: string
  params?: object
}

/** Returns the route that `url` opens, or null for any other text. */
export function parseLink(url: string): LinkTarget | null {
  if (!url.startsWith(LINK_PREFIX)) return null
  const state = getStateFromPath(url.slice(LINK_PREFIX.length), {
    screens: LINK_PATHS,
  })
  const route = state?.routes[0]
  return route ? { name: route.name, params: route.params } : null
}
