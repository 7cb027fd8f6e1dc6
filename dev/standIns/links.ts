import type { LinkService } from "services/device/types"
import { createEmitter } from "utils/createEmitter"

export const incomingLinks = createEmitter<string>()

export const links: LinkService = {
  getInitialUrl: async () => null,
  onUrl: incomingLinks.subscribe,
  async openUrl(url) {
    window.open(url, "_blank", "noopener")
  },
}
