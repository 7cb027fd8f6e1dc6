import ChipRow from "components/ChipRow/ChipRow"
import OptionFilterChip from "components/OptionFilterChip/OptionFilterChip"
import { useTranslation } from "react-i18next"
import { useCategories } from "services/api/categories"
import { useTeam } from "services/api/team"
import { useCurrentUser } from "services/session/useCurrentUser"
import { URGENCIES } from "utils/jobStatus"
import {
  hasClaimantFilter,
  type QueueFilterValues,
  UNCLAIMED,
} from "../../queueFilters"
import type { QueueSegment } from "../../segments"

type Props = {
  segment: QueueSegment
  values: QueueFilterValues
  onChange: (values: QueueFilterValues) => void
}

export default function QueueFilters({ segment, values, onChange }: Props) {
  const { t } = useTranslation(["dispatch", "jobStatus"])
  const user = useCurrentUser()
  const categories = useCategories().data ?? []
  const coordinators = useTeam({ role: "coordinator" }).data?.members ?? []
  const namesByGroup = new Map(
    categories.map(({ group, groupName }) => [group, groupName])
  )
  const claimantOptions = [
    { value: user.id, label: t("filters.own") },
    { value: UNCLAIMED, label: t("filters.unclaimed") },
    ...coordinators
      .filter(({ id }) => id !== user.id)
      .map(({ id, name }) => ({ value: id, label: name })),
  ]

  return (
    <ChipRow isScrollable>
      <OptionFilterChip
        title={t("filters.urgency")}
        unfilteredLabel={t("filters.anyUrgency")}
        options={URGENCIES.map((value) => ({
          value,
          label: t(`jobStatus:urgency.${value}`),
        }))}
        value={values.urgency}
        onChange={(urgency) => onChange({ ...values, urgency })}
      />
      <OptionFilterChip
        title={t("filters.trade")}
        unfilteredLabel={t("filters.anyTrade")}
        options={[...namesByGroup].map(([value, label]) => ({ value, label }))}
        value={values.categoryGroup}
        onChange={(categoryGroup) => onChange({ ...values, categoryGroup })}
      />
      {hasClaimantFilter(segment) && (
        <OptionFilterChip
          title={t("filters.claimant")}
          unfilteredLabel={t("filters.anyClaimant")}
          options={claimantOptions}
          value={values.claimant}
          onChange={(claimant) => onChange({ ...values, claimant })}
        />
      )}
    </ChipRow>
  )
}
