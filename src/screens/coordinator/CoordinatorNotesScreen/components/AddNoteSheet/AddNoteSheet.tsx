import ReasonSheet from "components/ReasonSheet/ReasonSheet"
import { useTranslation } from "react-i18next"
import type { NoteSubject } from "services/api/coordinatorNotes"
import { useApiWrite } from "services/api/useApiWrite"

const MAX_NOTE_LENGTH = 2000

type Props = { subject: NoteSubject; isOpen: boolean; onClose: () => void }

export default function AddNoteSheet({ subject, isOpen, onClose }: Props) {
  const { t } = useTranslation("dispatch")
  const creation = useApiWrite("POST /coordinator-notes", {
    showsErrorInline: true,
    onSuccess: onClose,
  })

  return (
    <ReasonSheet
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={creation.reset}
      title={t("notes.newTitle")}
      fieldLabel={t("notes.field")}
      placeholder={t("notes.audience")}
      maxLength={MAX_NOTE_LENGTH}
      submitLabel={t("notes.save")}
      isLoading={creation.isPending}
      error={creation.error}
      onSubmit={(text) => creation.mutate({ ...subject, text })}
    />
  )
}
