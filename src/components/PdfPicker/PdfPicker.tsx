import Chip from "components/Chip/Chip"
import ChipRow from "components/ChipRow/ChipRow"
import IconButton from "components/IconButton/IconButton"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import { useTrackFilePick } from "hooks/useFilePicks"
import { useSinglePress } from "hooks/useSinglePress"
import FileCheck from "lucide-react-native/icons/file-check"
import Paperclip from "lucide-react-native/icons/paperclip"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import type { FormPdf, StoredPdf } from "services/api/uploads"
import { useDevice } from "services/runtime/useRuntime"
import { showToast } from "services/toast/toast"

type Props = {
  label: string
  /** Shown when the picked file cannot be read. */
  failureMessage: string
  pdf: FormPdf | null
  onChange: (pdf: StoredPdf | null) => void
}

export default function PdfPicker({
  label,
  failureMessage,
  pdf,
  onChange,
}: Props) {
  const { t } = useTranslation("common")
  const { files } = useDevice()
  const trackFilePick = useTrackFilePick()
  const { handlePress, isPending } = useSinglePress(() =>
    trackFilePick(addPdf())
  )

  /** Resolves to false after showing a failure. */
  async function addPdf() {
    try {
      const file = await files.pickDocument("pdf")
      if (file)
        onChange({ name: file.name, storedName: await files.storeFile(file) })
      return true
    } catch {
      showToast({ message: failureMessage, tone: "error" })
      return false
    }
  }

  if (!pdf) {
    return (
      <ChipRow>
        <Chip
          icon={Paperclip}
          label={label}
          isDisabled={isPending}
          onPress={handlePress}
        />
      </ChipRow>
    )
  }
  return (
    <ListRow
      isCompact
      title={pdf.name}
      leading={<IconTile icon={FileCheck} tone="success" />}
      action={
        <IconButton
          icon={X}
          label={t("actions.removePdf")}
          color="secondary"
          onPress={() => onChange(null)}
        />
      }
    />
  )
}
