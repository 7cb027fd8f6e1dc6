import AppText from "components/AppText/AppText"
import MenuSheet from "components/MenuSheet/MenuSheet"
import Sheet from "components/Sheet/Sheet"
import Camera from "lucide-react-native/icons/camera"
import Images from "lucide-react-native/icons/images"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import type { StoredPhoto } from "services/api/uploads"
import type { LocalFile } from "services/device/types"
import { useDevice } from "services/runtime/useRuntime"
import { useDisclosure } from "./useDisclosure"
import { useTrackFilePick } from "./useFilePicks"

type Source = "camera" | "photoLibrary"

/** A source whose permission was denied, or a picker that failed. */
type Failure = Source | "picker"

type PhotoSourceOptions = {
  maxCount: number
  /** Receives at least one photo. */
  onPick(photos: StoredPhoto[]): void
}

type PhotoSource = {
  openPhotoSource(): void
  isPicking: boolean
  /** The screen must render these elements. */
  photoSheets: ReactNode
}

/** Stores up to `maxCount` photos from the camera or library, then calls `onPick`. */
export function usePhotoSource({
  maxCount,
  onPick,
}: PhotoSourceOptions): PhotoSource {
  const { t } = useTranslation("request")
  const { files, permissions, photos } = useDevice()
  const trackFilePick = useTrackFilePick()
  const menu = useDisclosure()
  const failureSheet = useDisclosure()
  const [failure, setFailure] = useState<Failure>("picker")
  const [isPicking, setIsPicking] = useState(false)

  function showFailure(cause: Failure): void {
    setFailure(cause)
    failureSheet.open()
  }

  async function pickFiles(source: Source): Promise<LocalFile[]> {
    if (source === "photoLibrary") return photos.pickPhotos(maxCount)
    const photo = await photos.takePhoto()
    return photo ? [photo] : []
  }

  /** Resolves to false after showing a failure. */
  async function addPhotos(source: Source): Promise<boolean> {
    try {
      if (!(await permissions.requestPermission(source))) {
        showFailure(source)
        return false
      }
      const pickedFiles = await pickFiles(source)
      const storedNames = await Promise.all(
        pickedFiles.map((file) => files.storeFile(file))
      )
      if (storedNames.length > 0)
        onPick(storedNames.map((storedName) => ({ storedName })))
      return true
    } catch {
      showFailure("picker")
      return false
    }
  }

  async function handlePick(source: Source): Promise<void> {
    setIsPicking(true)
    await trackFilePick(addPhotos(source))
    setIsPicking(false)
  }

  function handleOpenSettings(): Promise<void> {
    failureSheet.close()
    return permissions.openSettings()
  }

  const photoSheets = (
    <>
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t("photos.add")}
        items={[
          {
            label: t("photos.take"),
            icon: Camera,
            onPress: () => handlePick("camera"),
          },
          {
            label: t("photos.choose"),
            icon: Images,
            onPress: () => handlePick("photoLibrary"),
          },
        ]}
      />
      <Sheet
        isOpen={failureSheet.isOpen}
        onClose={failureSheet.close}
        title={t(`photos.failures.${failure}.title`)}
        primary={
          failure === "picker"
            ? undefined
            : { label: t("photos.openSettings"), onPress: handleOpenSettings }
        }
        secondary={{ label: t("photos.notNow"), onPress: failureSheet.close }}
      >
        <AppText>{t(`photos.failures.${failure}.message`)}</AppText>
      </Sheet>
    </>
  )
  return { openPhotoSource: menu.open, isPicking, photoSheets }
}
