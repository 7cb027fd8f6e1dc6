import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import StickyNote from "lucide-react-native/icons/sticky-note"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import {
  type NoteSubject,
  useCoordinatorNotes,
} from "services/api/coordinatorNotes"
import { formatTimeAgo } from "utils/durationFormat"
import { joinDetails } from "utils/text"

type Props = { subject: NoteSubject; subjectName: string }

export default function NotesLink({ subject, subjectName }: Props) {
  const { t } = useTranslation("dispatch")
  const navigation = useRootNavigation()
  const latestNote = useCoordinatorNotes(subject).data?.[0]

  return (
    <ListRow
      title={t("notes.title")}
      excerpt={latestNote?.text}
      subtitle={
        latestNote
          ? joinDetails([
              latestNote.authorName,
              formatTimeAgo(latestNote.createdAt),
            ])
          : t("notes.audience")
      }
      leading={<IconTile icon={StickyNote} />}
      onPress={() =>
        navigation.navigate("CoordinatorNotes", { subject, subjectName })
      }
    />
  )
}
