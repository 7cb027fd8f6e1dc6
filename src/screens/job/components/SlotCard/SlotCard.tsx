import { useTranslation } from "react-i18next"
import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import RadioCard from "components/RadioCard/RadioCard"
import Row from "components/Row/Row"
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
  const rateText =
    slot.isAfterHours && job.rateCard ? (
      <AppText variant="captionStrong" color="warning">
        {t("schedule.afterHoursRate", {
          rate: formatShortMoney(job.rateCard.afterHoursRate, job.currency),
        })}
      </AppText>
    ) : (
      <AppText variant="caption" color="secondary">
        {t("schedule.standardRate")}
      </AppText>
    )

  if (!onSelect) {
    return (
      <Card>
        <Column accessible>
          <AppText variant="rowTitle">{title}</AppText>
          <Row justify="space-between">
            {rateText}
            <Tag tone="info" label={t("schedule.offered")} />
          </Row>
        </Column>
      </Card>
    )
  }
  return (
    <RadioCard title={title} isSelected={isSelected} onPress={onSelect}>
      <Row justify="space-between">
        {rateText}
        {slot.isPreferred && job.urgency !== "emergency" && (
          <Tag
            tone="success"
            label={t(orgId ? "schedule.youAsked" : "schedule.theyAsked")}
          />
        )}
      </Row>
    </RadioCard>
  )
}
