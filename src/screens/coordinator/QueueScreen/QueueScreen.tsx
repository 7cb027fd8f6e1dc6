import EmptyState from "components/EmptyState/EmptyState"
import IconButton from "components/IconButton/IconButton"
import NotificationBell from "components/NotificationBell/NotificationBell"
import PagedList from "components/PagedList/PagedList"
import QueuedRequests from "components/QueuedRequests/QueuedRequests"
import Row from "components/Row/Row"
import Screen from "components/Screen/Screen"
import SegmentedControl from "components/SegmentedControl/SegmentedControl"
import SetupList from "components/SetupList/SetupList"
import TabHeader from "components/TabHeader/TabHeader"
import { useDisclosure } from "hooks/useDisclosure"
import { useItemSheet } from "hooks/useItemSheet"
import { useSetupSteps } from "hooks/useSetupSteps"
import Plus from "lucide-react-native/icons/plus"
import Search from "lucide-react-native/icons/search"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { type JobSummary, useJobs } from "services/api/jobs"
import { useApiQuery } from "services/api/useApiQuery"
import ConfirmWorkSheet from "./components/ConfirmWorkSheet/ConfirmWorkSheet"
import DispatchSummaryRow from "./components/DispatchSummaryRow/DispatchSummaryRow"
import PhoneRequestSheet from "./components/PhoneRequestSheet/PhoneRequestSheet"
import QueueFilters from "./components/QueueFilters/QueueFilters"
import QueueRow from "./components/QueueRow/QueueRow"
import SchedulerNotice from "./components/SchedulerNotice/SchedulerNotice"
import { buildJobFilters, EMPTY_FILTER_VALUES } from "./queueFilters"
import {
  FILTERS_BY_SEGMENT,
  QUEUE_SEGMENTS,
  type QueueSegment,
} from "./segments"

export default function QueueScreen() {
  const { t } = useTranslation(["coordinator", "dispatch", "setup"])
  const navigation = useRootNavigation()
  const [segment, setSegment] = useState<QueueSegment>("unassigned")
  const [filterValues, setFilterValues] = useState(EMPTY_FILTER_VALUES)
  const filters = buildJobFilters(segment, filterValues)
  const isFiltered = Object.keys(filters).length > 0
  const jobs = useJobs({ ...FILTERS_BY_SEGMENT[segment], ...filters })
  const counts = useApiQuery("/jobs/counts")
  const setupSteps = useSetupSteps()
  const requestSheet = useDisclosure()
  const confirmationSheet = useItemSheet<JobSummary>()

  const segments = QUEUE_SEGMENTS.map((value) => ({
    value,
    label: [t(`queue.${value}.label`), counts.data?.[`${value}Count`]]
      .filter(Boolean)
      .join(" "),
  }))

  function handleSegmentChange(value: QueueSegment) {
    setSegment(value)
    // A job becomes stalled by elapsed time, so no event invalidates that count.
    counts.refetch()
  }

  const actions = (
    <Row gap="xxs">
      <IconButton
        icon={Search}
        label={t("jobSearch.title")}
        onPress={() => navigation.navigate("JobSearch")}
      />
      <IconButton
        icon={Plus}
        label={t("queue.newRequest")}
        onPress={requestSheet.open}
      />
      <NotificationBell />
    </Row>
  )

  const noMatches = (
    <EmptyState
      illustration="search"
      title={t("dispatch:filters.emptyTitle")}
      action={{
        label: t("dispatch:filters.clear"),
        variant: "secondary",
        onPress: () => setFilterValues(EMPTY_FILTER_VALUES),
      }}
    />
  )

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t("queue.title")} trailing={actions}>
          <SegmentedControl
            segments={segments}
            value={segment}
            onChange={handleSegmentChange}
          />
          <QueueFilters
            segment={segment}
            values={filterValues}
            onChange={setFilterValues}
          />
        </TabHeader>
      }
    >
      <PagedList
        key={JSON.stringify([segment, filters])}
        query={jobs}
        items={jobs.data}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => (
          <QueueRow job={item} onConfirmWork={confirmationSheet.open} />
        )}
        header={
          <>
            <SchedulerNotice />
            <QueuedRequests />
          </>
        }
        footer={
          segment === "unassigned" ? (
            <>
              <DispatchSummaryRow />
              <SetupList
                title={t("setup:coordinatorTitle")}
                steps={setupSteps}
              />
            </>
          ) : undefined
        }
        empty={
          isFiltered ? (
            noMatches
          ) : (
            <EmptyState
              illustration="inbox"
              title={t(`queue.${segment}.emptyTitle`)}
              message={t(`queue.${segment}.emptyMessage`)}
              action={
                segment === "unassigned"
                  ? {
                      label: t("queue.newRequest"),
                      variant: "secondary",
                      onPress: requestSheet.open,
                    }
                  : undefined
              }
            />
          )
        }
      />
      <PhoneRequestSheet
        isOpen={requestSheet.isOpen}
        onClose={requestSheet.close}
      />
      {confirmationSheet.item && (
        <ConfirmWorkSheet
          {...confirmationSheet.sheetProps}
          jobId={confirmationSheet.item.id}
        />
      )}
    </Screen>
  )
}
