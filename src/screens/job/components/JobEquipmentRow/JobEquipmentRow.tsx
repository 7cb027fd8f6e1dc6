import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import { useDisclosure } from "hooks/useDisclosure"
import NotebookText from "lucide-react-native/icons/notebook-text"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useJobEquipmentReport } from "services/api/equipmentReports"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatMakeAndModel } from "utils/formatMakeAndModel"
import { joinDetails } from "utils/text"
import ServiceRecordSheet from "../ServiceRecordSheet/ServiceRecordSheet"

type Props = { job: JobDetail; equipment: Schemas["JobEquipment"] }

/** Opens EquipmentDetail or, for the vendor of `job`, the service record. */
export default function JobEquipmentRow({ job, equipment }: Props) {
  const { t } = useTranslation("equipment")
  const navigation = useRootNavigation()
  const isVendor = useCurrentUser().role === "vendor"
  const record = useJobEquipmentReport(job).data?.serviceRecord
  const sheet = useDisclosure()
  const noteCount = record?.workNotes.length ?? 0

  function handlePress() {
    if (isVendor) sheet.open()
    // Pops back to EquipmentDetail if it is already in the stack.
    else
      navigation.navigate(
        "EquipmentDetail",
        { equipmentId: equipment.id },
        { pop: true }
      )
  }

  if (isVendor && !record) return null
  return (
    <>
      <ListRow
        isCompact
        leading={<IconTile icon={NotebookText} />}
        title={t("record.open")}
        subtitle={joinDetails([
          formatMakeAndModel(equipment),
          noteCount > 0 && t("record.noteCount", { count: noteCount }),
        ])}
        onPress={handlePress}
      />
      {record && (
        <ServiceRecordSheet
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          equipment={{ ...equipment, ...record }}
          timeZone={job.location.timezone}
        />
      )}
    </>
  )
}
