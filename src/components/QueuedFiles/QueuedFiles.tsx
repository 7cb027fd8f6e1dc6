import IconText from "components/IconText/IconText"
import PhotoThumbnails from "components/PhotoThumbnails/PhotoThumbnails"
import FileCheck from "lucide-react-native/icons/file-check"
import type { QueuedFileInput } from "services/outbox/types"

type Props = { files: readonly QueuedFileInput[] }

/** Shows the photos and the PDF's name of an unsent visit report. */
export default function QueuedFiles({ files }: Props) {
  const photos = files.filter((file) => !file.pdfName)
  const pdfName = files.find((file) => file.pdfName)?.pdfName

  return (
    <>
      {photos.length > 0 && <PhotoThumbnails photos={photos} />}
      {pdfName ? <IconText icon={FileCheck} text={pdfName} /> : null}
    </>
  )
}
