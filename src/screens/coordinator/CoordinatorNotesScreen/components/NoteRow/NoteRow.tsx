import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import Divider from "components/Divider/Divider"
import IconButton from "components/IconButton/IconButton"
import Row from "components/Row/Row"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"
import { getTimeZone } from "react-native-localize"
import type { CoordinatorNote } from "services/api/coordinatorNotes"
import { formatDateTime } from "utils/dateFormat"
import { joinDetails } from "utils/text"
import styles from "./styles"

type Props = {
  note: CoordinatorNote
  /** Labels a note that is on a restaurant or a vendor. */
  showsSubject: boolean
  onDelete: () => void
}

export default function NoteRow({ note, showsSubject, onDelete }: Props) {
  const { t } = useTranslation("dispatch")

  return (
    <>
      <Row align="flex-start" style={styles.row}>
        <Column isFlexible gap="xs">
          {showsSubject && !note.jobId && (
            <AppText variant="label" color="info">
              {t(note.orgId ? "notes.aboutRestaurant" : "notes.aboutVendor")}
            </AppText>
          )}
          <AppText selectable>{note.text}</AppText>
          <AppText variant="caption" color="secondary">
            {joinDetails([
              note.authorName,
              formatDateTime(note.createdAt, getTimeZone()),
            ])}
          </AppText>
        </Column>
        <IconButton
          icon={Trash}
          size={18}
          color="secondary"
          label={t("notes.delete")}
          onPress={onDelete}
        />
      </Row>
      <Divider />
    </>
  )
}
