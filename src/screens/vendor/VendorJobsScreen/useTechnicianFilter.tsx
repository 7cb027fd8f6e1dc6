import Avatar from "components/Avatar/Avatar"
import ChipRow from "components/ChipRow/ChipRow"
import OptionFilterChip from "components/OptionFilterChip/OptionFilterChip"
import { useVendorTeam } from "hooks/useVendorTeam"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import type { JobFilters } from "services/api/jobs"

const NEEDS_TECHNICIAN = "needsTechnician"

type TechnicianFilter = { filters: JobFilters; chip: ReactNode }

function buildFilters(value: string | null): JobFilters {
  if (value === null) return {}
  return value === NEEDS_TECHNICIAN
    ? { needsTechnician: true }
    : { technicianId: value }
}

/** The technician filter of a job list. A one-person vendor has none. */
export function useTechnicianFilter(): TechnicianFilter {
  const { t } = useTranslation("schedule")
  const { members, hasTeam } = useVendorTeam()
  const [selectedValue, setSelectedValue] = useState<string | null>(null)
  if (!hasTeam) return { filters: {}, chip: null }

  const options = [
    { value: NEEDS_TECHNICIAN, label: t("needsTechnician") },
    ...members.map(({ id, name }) => ({
      value: id,
      label: name,
      leading: <Avatar size="small" name={name} userId={id} />,
    })),
  ]
  // The selected member may have been removed.
  const value =
    options.find((option) => option.value === selectedValue)?.value ?? null

  return {
    filters: buildFilters(value),
    chip: (
      <ChipRow>
        <OptionFilterChip
          title={t("assignment.technician")}
          unfilteredLabel={t("allTechnicians")}
          options={options}
          value={value}
          onChange={setSelectedValue}
        />
      </ChipRow>
    ),
  }
}
