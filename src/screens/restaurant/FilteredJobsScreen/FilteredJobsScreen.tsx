import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import JobRow from "components/JobRow/JobRow"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { type JobSummary, useJobs } from "services/api/jobs"

export default function FilteredJobsScreen({
  navigation,
  route,
}: ScreenProps<"FilteredJobs">) {
  const { t } = useTranslation(["restaurant", "common"])
  const { title, subtitle, filters } = route.params
  const jobs = useJobs(filters)

  function renderJob({ item: job }: { item: JobSummary }) {
    return (
      <JobRow
        job={job}
        // `title` names the first step, so only rows at another step need theirs.
        hidesStatus={job.nextStep === filters.nextStep?.[0]}
        hidesLocation={filters.locationId !== undefined}
        hidesRestaurant={filters.orgId !== undefined}
        hidesSubject={filters.equipmentId !== undefined}
      />
    )
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header title={title} subtitle={subtitle} />}
    >
      <PagedList
        query={jobs}
        items={jobs.data}
        keyExtractor={(job) => job.id}
        renderItem={renderJob}
        empty={
          <EmptyState
            illustration="inbox"
            title={t("jobs.filteredEmptyTitle")}
            message={t("jobs.filteredEmptyMessage")}
            action={{
              label: t("common:actions.done"),
              variant: "secondary",
              onPress: navigation.goBack,
            }}
          />
        }
      />
    </Screen>
  )
}
