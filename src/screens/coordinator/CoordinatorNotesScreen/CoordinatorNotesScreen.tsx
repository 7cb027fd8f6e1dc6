import ActionFooter from "components/ActionFooter/ActionFooter"
import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import { useDisclosure } from "hooks/useDisclosure"
import { useItemSheet } from "hooks/useItemSheet"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import {
  type CoordinatorNote,
  useCoordinatorNotes,
} from "services/api/coordinatorNotes"
import AddNoteSheet from "./components/AddNoteSheet/AddNoteSheet"
import DeleteNoteSheet from "./components/DeleteNoteSheet/DeleteNoteSheet"
import NoteRow from "./components/NoteRow/NoteRow"

export default function CoordinatorNotesScreen({
  route,
}: ScreenProps<"CoordinatorNotes">) {
  const { t } = useTranslation("dispatch")
  const { subject, subjectName } = route.params
  const notes = useCoordinatorNotes(subject)
  const addSheet = useDisclosure()
  const deleteSheet = useItemSheet<CoordinatorNote>()

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t("notes.title")} subtitle={subjectName} />}
      footer={
        <ActionFooter
          isOnlineOnly
          note={t("notes.audience")}
          primary={{ label: t("notes.add"), onPress: addSheet.open }}
        />
      }
    >
      <PagedList
        query={notes}
        items={notes.data}
        keyExtractor={(note) => note.id}
        renderItem={({ item }) => (
          <NoteRow
            note={item}
            showsSubject={"jobId" in subject}
            onDelete={() => deleteSheet.open(item)}
          />
        )}
        empty={
          <EmptyState
            illustration="chat"
            title={t("notes.emptyTitle")}
            message={t("notes.emptyMessage")}
          />
        }
      />
      <AddNoteSheet
        subject={subject}
        isOpen={addSheet.isOpen}
        onClose={addSheet.close}
      />
      {deleteSheet.item && (
        <DeleteNoteSheet note={deleteSheet.item} {...deleteSheet.sheetProps} />
      )}
    </Screen>
  )
}
