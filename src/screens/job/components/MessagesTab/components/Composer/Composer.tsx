import FieldMessage from "components/FieldMessage/FieldMessage"
import Footer from "components/Footer/Footer"
import IconButton from "components/IconButton/IconButton"
import IconText from "components/IconText/IconText"
import PhotoThumbnails from "components/PhotoThumbnails/PhotoThumbnails"
import Row from "components/Row/Row"
import { useSubmitAfterPicks } from "hooks/useFilePicks"
import { usePhotoSource } from "hooks/usePhotoSource"
import ArrowUp from "lucide-react-native/icons/arrow-up"
import Camera from "lucide-react-native/icons/camera"
import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import { useTranslation } from "react-i18next"
import { TextInput } from "react-native"
import type { JobDetail } from "services/api/jobs"
import { useRuntime } from "services/runtime/useRuntime"
import { colors, fontScaleLimits } from "styles/theme"
import {
  isBeforeFirstAssignment,
  type MessageDraft,
  sendMessageDraft,
  updateMessageDraft,
  useMessageDraft,
} from "../../messageDraft"
import styles from "./styles"

type Props = { job: JobDetail }

const MAX_TEXT_LENGTH = 2000
const MAX_PHOTO_COUNT = 4

export default function Composer({ job }: Props) {
  const { t } = useTranslation("messaging")
  const runtime = useRuntime()
  const { text, photos } = useMessageDraft(job.id)
  const { submitForm, isWaiting } = useSubmitAfterPicks(() =>
    sendMessageDraft(runtime, job)
  )
  const { openPhotoSource, isPicking, photoSheets } = usePhotoSource({
    maxCount: MAX_PHOTO_COUNT - photos.length,
    onPick: (pickedPhotos) =>
      updateDraft({ photos: [...photos, ...pickedPhotos] }),
  })
  // `maxLength` would truncate pasted text silently. The server counts code points.
  const excessLength = [...text.trim()].length - MAX_TEXT_LENGTH
  const isEmpty = text.trim() === "" && photos.length === 0
  const isShared = isBeforeFirstAssignment(job)

  function updateDraft(changes: Partial<MessageDraft>) {
    updateMessageDraft(runtime, job.id, changes)
  }

  return (
    <>
      <Footer>
        {job.status === "submitted" && (
          <IconText
            icon={isShared ? Eye : EyeOff}
            text={t(isShared ? "composer.shared" : "composer.notShared")}
            maxFontSizeMultiplier={fontScaleLimits.compact}
          />
        )}
        {photos.length > 0 && (
          <PhotoThumbnails
            photos={photos}
            onRemove={(removedPhoto) =>
              updateDraft({
                photos: photos.filter((photo) => photo !== removedPhoto),
              })
            }
          />
        )}
        {excessLength > 0 && (
          <FieldMessage
            error={t("composer.tooLong", { count: excessLength })}
          />
        )}
        <Row align="flex-end" gap="xxs">
          <IconButton
            icon={Camera}
            label={t("composer.addPhoto")}
            isLoading={isPicking}
            isDisabled={photos.length >= MAX_PHOTO_COUNT}
            onPress={openPhotoSource}
            style={styles.photoButton}
          />
          <TextInput
            multiline
            aria-label={t("composer.label")}
            placeholder={t("composer.label")}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.accent}
            maxFontSizeMultiplier={fontScaleLimits.default}
            value={text}
            onChangeText={(newText) => updateDraft({ text: newText })}
            style={styles.input}
          />
          <IconButton
            variant="primary"
            icon={ArrowUp}
            label={t("composer.send")}
            isDisabled={(isEmpty && !isPicking) || excessLength > 0}
            isLoading={isWaiting}
            onPress={submitForm}
          />
        </Row>
      </Footer>
      {photoSheets}
    </>
  )
}
