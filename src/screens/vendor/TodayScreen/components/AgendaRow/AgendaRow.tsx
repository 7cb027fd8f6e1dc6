import DateTile from "components/DateTile/DateTile"
import Icon from "components/Icon/Icon"
import IconTile from "components/IconTile/IconTile"
import UrgencyTag from "components/UrgencyTag/UrgencyTag"
import Check from "lucide-react-native/icons/check"
import Clock from "lucide-react-native/icons/clock"
import VendorVisitRow from "screens/vendor/components/VendorVisitRow/VendorVisitRow"
import { getZonedDate } from "utils/dates"
import type { AgendaVisit, VisitSection } from "../../buildAgenda"

type Props = { visit: AgendaVisit; section: VisitSection }

export default function AgendaRow({ visit, section }: Props) {
  const doneTile = <IconTile icon={Check} tone="success" />
  const dateTile = <DateTile date={getZonedDate(visit.start, visit.timezone)} />

  if (visit.state === "reportSaved") {
    return (
      <VendorVisitRow
        visit={visit}
        leading={doneTile}
        trailing={<Icon icon={Clock} size={18} color="secondary" />}
      />
    )
  }
  if (visit.state === "finished" && visit.isWorkFinished) {
    return (
      <VendorVisitRow visit={visit} leading={doneTile} status={undefined} />
    )
  }
  if (section === "laterToday" || section === "doneToday") {
    return <VendorVisitRow visit={visit} />
  }
  // "Overdue" replaces the status that marks an emergency.
  const needsTag = section === "overdue" && visit.urgency === "emergency"
  return (
    <VendorVisitRow
      visit={visit}
      leading={dateTile}
      trailing={needsTag ? <UrgencyTag urgency="emergency" /> : undefined}
    />
  )
}
