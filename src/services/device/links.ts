import { Linking, Platform } from "react-native"
import type { LinkService } from "./types"

/** On iOS, `openURL` also rejects when the user cancels the prompt for `url`. */
async function showCallPrompt(url: string): Promise<void> {
  if (!(await Linking.canOpenURL(url))) {
    throw new Error("No app handles tel: URLs")
  }
  await Linking.openURL(url).catch(() => {})
}

export const links: LinkService = {
  getInitialUrl: () => Linking.getInitialURL(),
  onUrl(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) =>
      listener(url)
    )
    return () => subscription.remove()
  },
  openUrl: (url) =>
    Platform.OS === "ios" && url.startsWith("tel:")
      ? showCallPrompt(url)
      : Linking.openURL(url),
}
