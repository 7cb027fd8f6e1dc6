import { Linking } from "react-native"
import type { LinkService } from "./types"

export const links: LinkService = {
  getInitialUrl: () => Linking.getInitialURL(),
  onUrl(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) =>
      listener(url)
    )
    return () => subscription.remove()
  },
  openUrl: (url) => Linking.openURL(url),
}
