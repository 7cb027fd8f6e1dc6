import { useTranslation } from "react-i18next"
import Card from "components/Card/Card"
import ListRow from "components/ListRow/ListRow"
import RadioCard from "components/RadioCard/RadioCard"
import Tag from "components/Tag/Tag"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatWindow } from "utils/dateFormat"
import { formatShortMoney } from "utils/numberFormat"

type Props = {
  job: JobDetail
  slot: Schemas["Appointment"]
  isSelected: boolean
  /** Undefined when the user cannot confirm a slot. */
  onSelect: (() => void) | undefined
}

export default function SlotCard({ job, slot, isSelected, onSelect }: Props) {
  const { t } = useTranslation("job")
  const { orgId } = useCurrentUser()
  const title = formatWindow(slot, job.location.timezone)
  const afterHoursNote =
    slot.isAfterHours && job.rateCard
      ? t("schedule.afterHoursRate", {
          rate: formatShortMoney(job.rateCard.afterHoursRate, job.currency),
        })
      : undefined
  const subtitle = afterHoursNote ? undefined : t("schedule.standardRate")

  if (!onSelect) {
    return (
      <Card>
        <ListRow
          isCompact
          title={title}
          subtitle={subtitle}
          status={afterHoursNote}
          statusColor="warning"
          trailing={<Tag tone="info" label={t("schedule.offered")} />}
        />
      </Card>
    )
  }
  return (
    <RadioCard
      title={title}
      subtitle={subtitle}
      note={afterHoursNote}
      trailing={
        slot.isPreferred && (
          <Tag
            tone="success"
            label={t(orgId ? "schedule.youAsked" : "schedule.theyAsked")}
          />
        )
      }
      isSelected={isSelected}
      onPress={onSelect}
    />
  )
}
