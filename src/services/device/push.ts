import type { PushService } from "./types"

/** No push provider is set up, so there is no token. See docs/messaging.md. */
export const push: PushService = {
  getToken: async () => null,
  onTokenRefresh: () => () => {},
  onMessage: () => () => {},
}
