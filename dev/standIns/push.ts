import type { PushService } from "services/device/types"
import { createUuid } from "utils/createUuid"

const token = `preview-${createUuid()}`

/** Registers a token, so that the server's fake provider records its messages. */
export const push: PushService = {
  getToken: async () => token,
  onTokenRefresh: () => () => {},
  onMessage: () => () => {},
}
