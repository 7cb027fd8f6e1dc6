import type { ReactNode } from "react"
import { Platform } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { WebView } from "react-native-webview"
import { APP_LINK_PREFIX } from "../constants"
import type { CardFormProps } from "../types"

// The list also applies to the inline frames of a 3-D Secure step.
const ALLOWED_ORIGINS = [
  "http://*",
  "https://*",
  "about:srcdoc",
  "blob:*",
  "data:*",
  `${APP_LINK_PREFIX}*`,
]

/** Loads `formUrl`, and calls `onComplete` when the page opens the app's deep link. */
export default function CardForm({
  formUrl,
  onComplete,
  onError,
}: CardFormProps): ReactNode {
  // iOS insets a web view by itself. Android's sheet insets only scroll views.
  const keyboardInset = useKeyboardState(({ height }) =>
    Platform.OS === "android" ? height : 0
  )

  function handleNavigation({ url }: { url: string }): boolean {
    const isAppLink = url.startsWith(APP_LINK_PREFIX)
    if (isAppLink) onComplete()
    return !isAppLink
  }

  return (
    <WebView
      source={{ uri: formUrl }}
      originWhitelist={ALLOWED_ORIGINS}
      containerStyle={{ marginBottom: keyboardInset }}
      incognito
      startInLoadingState
      onShouldStartLoadWithRequest={handleNavigation}
      onError={onError}
      onHttpError={({ nativeEvent }) => {
        // A 4xx page is the provider's own message, such as a wrong card number.
        if (nativeEvent.statusCode >= 500) onError()
      }}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  )
}
