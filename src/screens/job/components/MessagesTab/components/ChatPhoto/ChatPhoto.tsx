import Icon from "components/Icon/Icon"
import PhotoViewer from "components/PhotoViewer/PhotoViewer"
import ReloadingImage from "components/ReloadingImage/ReloadingImage"
import Touchable from "components/Touchable/Touchable"
import ImageIcon from "lucide-react-native/icons/image"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { type FormPhoto, isStoredPhoto } from "services/api/uploads"
import { useDevice } from "services/runtime/useRuntime"
import styles from "./styles"

type Props = { photo: FormPhoto }

export default function ChatPhoto({ photo }: Props) {
  const { t } = useTranslation("messaging")
  const { files } = useDevice()
  // Holds the URI, because the list may recycle this row while the viewer is open.
  const [viewedUri, setViewedUri] = useState<string | null>(null)
  const [thumbnailUri, fullUri = thumbnailUri] = isStoredPhoto(photo)
    ? [files.getStoredFileUri(photo.storedName)]
    : [photo.thumbnailUrl, photo.url]

  return (
    <>
      <Touchable
        aria-label={t("openPhoto")}
        onPress={() => setViewedUri(fullUri)}
        style={styles.frame}
      >
        <Icon icon={ImageIcon} size={28} color="secondary" />
        <ReloadingImage
          key={thumbnailUri}
          uri={thumbnailUri}
          style={styles.image}
        />
      </Touchable>
      {viewedUri !== null && (
        <PhotoViewer uris={[viewedUri]} onClose={() => setViewedUri(null)} />
      )}
    </>
  )
}
