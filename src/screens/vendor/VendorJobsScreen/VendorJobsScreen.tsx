import EmptyState from "components/EmptyState/EmptyState"
import JobRow from "components/JobRow/JobRow"
import NoMatches from "components/NoMatches/NoMatches"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SearchField from "components/SearchField/SearchField"
import SegmentedControl from "components/SegmentedControl/SegmentedControl"
import TabHeader from "components/TabHeader/TabHeader"
import { useSearchText } from "hooks/useSearchText"
import { useVendorTeam } from "hooks/useVendorTeam"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { type JobFilters, type JobSummary, useJobs } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import { isTechnician } from "utils/isTechnician"
import { useTechnicianFilter } from "./useTechnicianFilter"

type Segment = "all" | "open" | "done" | "invoiced" | "approved" | "paid"

const OFFICE_SEGMENTS: Segment[] = ["all", "invoiced", "approved", "paid"]
const TECHNICIAN_SEGMENTS: Segment[] = ["all", "open", "done"]

const FILTERS: Record<Segment, JobFilters> = {
  all: {},
  open: { segment: "current" },
  done: { segment: "past" },
  invoiced: { segment: "current", status: ["invoiced", "disputed"] },
  approved: { segment: "current", status: ["invoice_approved"] },
  paid: { segment: "past", status: ["paid"] },
}

function isStatusImplied(job: JobSummary, segment: Segment): boolean {
  const hasStatusFilter = FILTERS[segment].status !== undefined
  return hasStatusFilter && job.status !== "disputed" && !job.isNoCharge
}

export default function VendorJobsScreen() {
  const { t } = useTranslation("vendor")
  const segments = isTechnician(useCurrentUser())
    ? TECHNICIAN_SEGMENTS
    : OFFICE_SEGMENTS
  const [selectedSegment, setSelectedSegment] = useState<Segment>("all")
  // A change of access replaces `segments` while the tab is mounted.
  const segment = segments.includes(selectedSegment) ? selectedSegment : "all"
  const { text, setText, search } = useSearchText()
  const { hasTeam } = useVendorTeam()
  const technicianFilter = useTechnicianFilter()
  const jobs = useJobs({
    ...FILTERS[segment],
    ...technicianFilter.filters,
    search: search || undefined,
  })

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t("jobs.title")}>
          <SegmentedControl
            segments={segments.map((value) => ({
              value,
              label: t(`jobs.${value}.label`),
            }))}
            value={segment}
            onChange={setSelectedSegment}
          />
          <SearchField
            value={text}
            onChangeText={setText}
            placeholder={t("jobs.search")}
          />
          {technicianFilter.chip}
        </TabHeader>
      }
    >
      <PagedList
        key={segment}
        query={jobs}
        items={jobs.data}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => (
          <JobRow
            job={item}
            showsTechnician={hasTeam}
            hidesStatus={isStatusImplied(item, segment)}
          />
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
