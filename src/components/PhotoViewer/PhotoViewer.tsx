import { useTranslation } from "react-i18next"
import { Modal, StatusBar } from "react-native"
import { GestureViewer } from "react-native-gesture-image-viewer"
import { SafeAreaProvider } from "react-native-safe-area-context"
import ViewerControls from "./components/ViewerControls/ViewerControls"
import ViewerPage from "./components/ViewerPage/ViewerPage"

type Props = { uris: string[]; initialIndex?: number; onClose: () => void }

/** Covers the screen while mounted. Pinch or double-tap zooms, and a swipe down closes. */
export default function PhotoViewer({
  uris,
  initialIndex = 0,
  onClose,
}: Props) {
  const { t } = useTranslation("request")
  return (
    <Modal
      aria-label={t("photos.viewer")}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <GestureViewer
          data={uris}
          initialIndex={initialIndex}
          maxZoomScale={5}
          renderItem={(uri) => <ViewerPage key={uri} uri={uri} />}
          onDismiss={onClose}
        />
        <ViewerControls onClose={onClose} />
      </SafeAreaProvider>
    </Modal>
  )
}
