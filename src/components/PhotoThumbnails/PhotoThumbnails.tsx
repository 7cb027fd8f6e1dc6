import Icon from "components/Icon/Icon"
import PhotoViewer from "components/PhotoViewer/PhotoViewer"
import Row from "components/Row/Row"
import Thumbnail from "components/Thumbnail/Thumbnail"
import Touchable from "components/Touchable/Touchable"
import X from "lucide-react-native/icons/x"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { type FormPhoto, isStoredPhoto } from "services/api/uploads"
import { useDevice } from "services/runtime/useRuntime"
import styles, { THUMBNAIL_SIZE } from "./styles"

type Props = {
  photos: readonly FormPhoto[]
  /** Adds a remove button to each photo. */
  onRemove?: (photo: FormPhoto) => void
  leading?: ReactNode
  trailing?: ReactNode
}

/** A wrapping row of thumbnails, each of which opens `PhotoViewer`. */
export default function PhotoThumbnails({
  photos,
  onRemove,
  leading,
  trailing,
}: Props) {
  const { t } = useTranslation("request")
  const { files } = useDevice()
  const [openIndex, setOpenIndex] = useState<number | null>(null)

  function getUri(photo: FormPhoto, variant: "url" | "thumbnailUrl"): string {
    return isStoredPhoto(photo)
      ? files.getStoredFileUri(photo.storedName)
      : photo[variant]
  }

  return (
    <Row isWrapping>
      {leading}
      {photos.map((photo, index) => (
        <View key={isStoredPhoto(photo) ? photo.storedName : photo.id}>
          <Touchable
            aria-label={t("photos.position", {
              current: index + 1,
              total: photos.length,
            })}
            onPress={() => setOpenIndex(index)}
          >
            <Thumbnail
              uri={getUri(photo, "thumbnailUrl")}
              size={THUMBNAIL_SIZE}
            />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t("photos.remove", { current: index + 1 })}
              onPress={() => onRemove(photo)}
              style={styles.removeButton}
            >
              <View style={styles.removeMark}>
                <Icon icon={X} size={12} color="inverse" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {trailing}
      {openIndex !== null && (
        <PhotoViewer
          uris={photos.map((photo) => getUri(photo, "url"))}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  )
}
