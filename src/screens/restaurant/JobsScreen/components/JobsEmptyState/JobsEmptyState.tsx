import EmptyState from "components/EmptyState/EmptyState"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"

type Props = {
  segment: Schemas["JobSegment"]
  isFiltered: boolean
  onClearFilters: () => void
  onRequestService: () => void
}

export default function JobsEmptyState({
  segment,
  isFiltered,
  onClearFilters,
  onRequestService,
}: Props) {
  const { t } = useTranslation("restaurant")
  const isPast = segment === "past"

  if (isFiltered) {
    return (
      <EmptyState
        illustration="search"
        title={t("jobs.noMatchesTitle")}
        message={t(isPast ? "jobs.noPastMatches" : "jobs.noCurrentMatches")}
        action={{
          label: t("jobs.clearFilters"),
          variant: "secondary",
          onPress: onClearFilters,
        }}
      />
    )
  }
  return (
    <EmptyState
      illustration={isPast ? "receipt" : "kitchen"}
      title={t(isPast ? "jobs.noPastTitle" : "jobs.noCurrentTitle")}
      message={t(isPast ? "jobs.noPastMessage" : "home.allClearMessage")}
      action={{ label: t("requestService"), onPress: onRequestService }}
    />
  )
}
