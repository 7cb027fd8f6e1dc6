import CertificateLinks from "components/CertificateLinks/CertificateLinks"
import DateTile from "components/DateTile/DateTile"
import Divider from "components/Divider/Divider"
import IconButton from "components/IconButton/IconButton"
import ListRow from "components/ListRow/ListRow"
import Trash2 from "lucide-react-native/icons/trash-2"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { ServiceEntry } from "services/api/inspections"
import { formatDate } from "utils/dateFormat"
import { joinDetails } from "utils/text"
import styles from "./styles"

type Props = {
  entry: ServiceEntry
  /** Available only for an external service entry. */
  onRemove?: (entry: ServiceEntry) => void
}

export default function ServiceEntryRow({ entry, onRemove }: Props) {
  const { t } = useTranslation("maintenance")
  const navigation = useRootNavigation()
  const { id, jobNumber, doneOn, certificates } = entry
  const date = formatDate(doneOn)

  return (
    <View>
      <ListRow
        hasDivider={false}
        title={entry.providerName}
        subtitle={joinDetails([
          date,
          jobNumber ? `#${jobNumber}` : t("externalService.source"),
        ])}
        leading={<DateTile date={doneOn} heading="month" />}
        onPress={
          jobNumber
            ? () => navigation.navigate("JobDetail", { jobId: id })
            : undefined
        }
        action={
          !jobNumber &&
          onRemove && (
            <IconButton
              icon={Trash2}
              label={t("externalService.remove", { date })}
              color="secondary"
              size={20}
              onPress={() => onRemove(entry)}
            />
          )
        }
      />
      {certificates.length > 0 && (
        <View style={styles.certificates}>
          <CertificateLinks certificates={certificates} />
        </View>
      )}
      <Divider />
    </View>
  )
}
