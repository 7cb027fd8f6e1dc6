import { Dimensions } from "react-native"

let fontScale = 1

// react-native-web always measures a `fontScale` of 1. This listener is added
// before the app mounts, so the app's listeners receive the corrected value.
Dimensions.addEventListener("change", ({ window }) => {
  window.fontScale = fontScale
})

/** Sets the `fontScale` that `useWindowDimensions` returns. It resizes no text. */
export function setFontScale(newFontScale: number): void {
  fontScale = newFontScale
  window.visualViewport?.dispatchEvent(new Event("resize"))
}
