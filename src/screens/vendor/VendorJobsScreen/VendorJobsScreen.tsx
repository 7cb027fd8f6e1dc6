import EmptyState from "components/EmptyState/EmptyState"
import JobRow from "components/JobRow/JobRow"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SearchField from "components/SearchField/SearchField"
import SegmentedControl from "components/SegmentedControl/SegmentedControl"
import TabHeader from "components/TabHeader/TabHeader"
import { useDebouncedValue } from "hooks/useDebouncedValue"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { type JobFilters, useJobs } from "services/api/jobs"

const SEGMENTS = ["all", "invoiced", "approved", "paid"] as const

type Segment = (typeof SEGMENTS)[number]

const FILTERS: Record<Segment, JobFilters> = {
  all: {},
  invoiced: { segment: "current", status: ["invoiced", "disputed"] },
  approved: { segment: "current", status: ["invoice_approved"] },
  paid: { segment: "past", status: ["paid"] },
}

export default function VendorJobsScreen() {
  const { t } = useTranslation(["vendor", "common"])
  const [segment, setSegment] = useState<Segment>("all")
  const [searchText, setSearchText] = useState("")
  const search = useDebouncedValue(searchText.trim())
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
            value={searchText}
            onChangeText={setSearchText}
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
        renderItem={({ item }) => <JobRow job={item} />}
        empty={
          search ? (
            <EmptyState
              illustration="search"
              title={t("common:states.noMatchesTitle")}
              message={t("common:states.noMatchesMessage")}
            />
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
