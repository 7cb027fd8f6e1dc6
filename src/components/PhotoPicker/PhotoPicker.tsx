import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import FieldMessage from "components/FieldMessage/FieldMessage"
import IconButton from "components/IconButton/IconButton"
import PhotoThumbnails from "components/PhotoThumbnails/PhotoThumbnails"
import { usePhotoSource } from "hooks/usePhotoSource"
import Camera from "lucide-react-native/icons/camera"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { FormPhoto } from "services/api/uploads"
import styles from "./styles"

type Props = {
  photos: readonly FormPhoto[]
  onChange: (photos: FormPhoto[]) => void
  maxCount?: number
}

export default function PhotoPicker({ photos, onChange, maxCount = 6 }: Props) {
  const { t } = useTranslation("request")
  const [isLimitShown, setIsLimitShown] = useState(false)
  const { openPhotoSource, isPicking, photoSheets } = usePhotoSource({
    maxCount: maxCount - photos.length,
    onPick: (pickedPhotos) => onChange([...photos, ...pickedPhotos]),
  })

  function handleAdd() {
    if (photos.length < maxCount) openPhotoSource()
    else setIsLimitShown(true)
  }

  function handleRemove(removedPhoto: FormPhoto) {
    setIsLimitShown(false)
    onChange(photos.filter((photo) => photo !== removedPhoto))
  }

  return (
    <View>
      <Column gap="sm">
        {/* Above the add button, since the last row may be out of view. */}
        <FieldMessage
          error={
            isLimitShown ? t("photos.limit", { count: maxCount }) : undefined
          }
        />
        <PhotoThumbnails
          photos={photos}
          onRemove={isPicking ? undefined : handleRemove}
          leading={
            <IconButton
              icon={Camera}
              label={t("photos.add")}
              isLoading={isPicking}
              onPress={handleAdd}
              style={styles.addButton}
            />
          }
          trailing={
            <AppText variant="caption" color="secondary">
              {photos.length > 0
                ? t("photos.count", { current: photos.length, count: maxCount })
                : t("photos.hint", { count: maxCount })}
            </AppText>
          }
        />
      </Column>
      {photoSheets}
    </View>
  )
}
