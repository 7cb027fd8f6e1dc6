import type { ReactNode } from "react"
import { WebView } from "react-native-webview"
import { APP_LINK_PREFIX } from "../constants"
import type { CardFormProps } from "../types"

const ALLOWED_ORIGINS = ["http://*", "https://*", `${APP_LINK_PREFIX}*`]

/** Loads `formUrl`, and calls `onComplete` when the page opens the app's deep link. */
export default function CardForm({
  formUrl,
  onComplete,
  onError,
}: CardFormProps): ReactNode {
  function handleNavigation({ url }: { url: string }): boolean {
    const isAppLink = url.startsWith(APP_LINK_PREFIX)
    if (isAppLink) onComplete()
    return !isAppLink
  }

  return (
    <WebView
      source={{ uri: formUrl }}
      originWhitelist={ALLOWED_ORIGINS}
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
