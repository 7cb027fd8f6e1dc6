import EmptyState from "components/EmptyState/EmptyState"
import JobRow from "components/JobRow/JobRow"
import NoMatches from "components/NoMatches/NoMatches"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SearchField from "components/SearchField/SearchField"
import SegmentedControl from "components/SegmentedControl/SegmentedControl"
import TabHeader from "components/TabHeader/TabHeader"
import { useSearchText } from "hooks/useSearchText"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { type JobFilters, type JobSummary, useJobs } from "services/api/jobs"

const SEGMENTS = ["all", "invoiced", "approved", "paid"] as const

type Segment = (typeof SEGMENTS)[number]

const FILTERS: Record<Segment, JobFilters> = {
  all: {},
  invoiced: { segment: "current", status: ["invoiced", "disputed"] },
  approved: { segment: "current", status: ["invoice_approved"] },
  paid: { segment: "past", status: ["paid"] },
}

function isStatusImplied(job: JobSummary, segment: Segment): boolean {
  return segment !== "all" && job.status !== "disputed" && !job.isNoCharge
}

export default function VendorJobsScreen() {
  const { t } = useTranslation("vendor")
  const [segment, setSegment] = useState<Segment>("all")
  const { text, setText, search } = useSearchText()
  const jobs = useJobs({ ...FILTERS[segment], search: search || undefined })

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t("jobs.title")}>
          <SegmentedControl
            segments={SEGMENTS.map((value) => ({
              value,
              label: t(`jobs.${value}.label`),
            }))}
            value={segment}
            onChange={setSegment}
          />
          <SearchField
            value={text}
            onChangeText={setText}
            placeholder={t("jobs.search")}
          />
        </TabHeader>
      }
    >
      <PagedList
        key={segment}
        query={jobs}
        items={jobs.data}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => (
          <JobRow job={item} hidesStatus={isStatusImplied(item, segment)} />
        )}
        empty={
          search ? (
            <NoMatches />
          ) : (
            <EmptyState
              illustration="receipt"
              title={t(`jobs.${segment}.emptyTitle`)}
              message={t(`jobs.${segment}.emptyMessage`)}
            />
          )
        }
      />
    </Screen>
  )
}
