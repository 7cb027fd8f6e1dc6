import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useTranslation } from "react-i18next"
import type { CoordinatorNote } from "services/api/coordinatorNotes"
import { useApiWrite } from "services/api/useApiWrite"

type Props = SheetVisibilityProps & { note: CoordinatorNote }

export default function DeleteNoteSheet({ note, ...sheetProps }: Props) {
  const { t } = useTranslation(["dispatch", "common"])
  const deletion = useApiWrite("DELETE /coordinator-notes/{noteId}", {
    params: { path: { noteId: note.id } },
    showsErrorInline: true,
    onSuccess: sheetProps.onClose,
  })

  return (
    <ConfirmSheet
      {...sheetProps}
      isOnlineOnly
      title={t("notes.deleteTitle")}
      message={t("notes.deleteMessage")}
      confirmLabel={t("common:actions.delete")}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate()}
    >
      <Card tone="neutral">
        <AppText numberOfLines={3}>{note.text}</AppText>
      </Card>
    </ConfirmSheet>
  )
}
