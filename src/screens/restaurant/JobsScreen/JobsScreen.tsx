import IconButton from "components/IconButton/IconButton"
import JobRow from "components/JobRow/JobRow"
import PagedList from "components/PagedList/PagedList"
import QueuedRequests from "components/QueuedRequests/QueuedRequests"
import Screen from "components/Screen/Screen"
import SearchField from "components/SearchField/SearchField"
import SegmentedControl from "components/SegmentedControl/SegmentedControl"
import TabHeader from "components/TabHeader/TabHeader"
import { useFilterLocation } from "hooks/useFilterLocation"
import { useSearchText } from "hooks/useSearchText"
import Plus from "lucide-react-native/icons/plus"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useJobs } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import JobFilterBar, {
  type JobFilterValues,
} from "./components/JobFilterBar/JobFilterBar"
import JobsEmptyState from "./components/JobsEmptyState/JobsEmptyState"

const NO_FILTERS: JobFilterValues = {
  locationId: null,
  trade: null,
  dateRange: null,
}

export default function JobsScreen() {
  const { t } = useTranslation("restaurant")
  const navigation = useRootNavigation()
  const [segment, setSegment] = useState<Schemas["JobSegment"]>("current")
  const [filterValues, setFilterValues] = useState(NO_FILTERS)
  const { text, setText, search } = useSearchText()
  const location = useFilterLocation(filterValues.locationId)

  const filters = {
    search: search || undefined,
    locationId: location?.id,
    ...filterValues.trade,
    dateFrom: filterValues.dateRange?.from,
    dateTo: filterValues.dateRange?.to,
  }
  const jobs = useJobs({ ...filters, segment })

  function handleClearFilters() {
    setFilterValues(NO_FILTERS)
    setText("")
  }

  function handleRequestService() {
    navigation.navigate("RequestService")
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t("jobs.title")}
          trailing={
            <IconButton
              icon={Plus}
              label={t("jobs.newRequest")}
              onPress={handleRequestService}
            />
          }
        >
          <SegmentedControl
            segments={[
              { value: "current", label: t("jobs.current") },
              { value: "past", label: t("jobs.past") },
            ]}
            value={segment}
            onChange={setSegment}
          />
          <SearchField
            value={text}
            onChangeText={setText}
            placeholder={t("jobs.search")}
          />
          <JobFilterBar values={filterValues} onChange={setFilterValues} />
        </TabHeader>
      }
    >
      <PagedList
        key={segment}
        query={jobs}
        items={jobs.data}
        header={segment === "current" ? <QueuedRequests /> : undefined}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => <JobRow job={item} />}
        empty={
          <JobsEmptyState
            segment={segment}
            isFiltered={Object.values(filters).some(Boolean)}
            onClearFilters={handleClearFilters}
            onRequestService={handleRequestService}
          />
        }
      />
    </Screen>
  )
}
