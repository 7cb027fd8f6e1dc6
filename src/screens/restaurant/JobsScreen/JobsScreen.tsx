import type { RouteProp } from "@react-navigation/native"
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
import type { TabParamList } from "navigation/types"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useJobs } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import JobFilterBar, {
  type JobFilterValues,
} from "./components/JobFilterBar/JobFilterBar"
import JobsEmptyState from "./components/JobsEmptyState/JobsEmptyState"
import { FILTERS_BY_STATUS } from "./statusFilters"

const NO_FILTERS: JobFilterValues = {
  locationId: null,
  status: null,
  urgency: null,
  category: null,
  dateRange: null,
}

type Props = { route?: RouteProp<TabParamList, "Jobs"> }

export default function JobsScreen({ route }: Props) {
  const { t } = useTranslation("restaurant")
  const navigation = useRootNavigation()
  const [segment, setSegment] = useState<Schemas["JobSegment"]>("current")
  const [filterValues, setFilterValues] = useState(NO_FILTERS)
  const { text, setText, search } = useSearchText()
  const location = useFilterLocation(filterValues.locationId)

  // Each navigation with params, as from Home, replaces the tab's earlier filters.
  const [appliedParams, setAppliedParams] = useState<TabParamList["Jobs"]>()
  if (route?.params && route.params !== appliedParams) {
    setAppliedParams(route.params)
    setSegment("current")
    setFilterValues({ ...NO_FILTERS, locationId: route.params.locationId })
    setText("")
  }

  const filters = {
    search: search || undefined,
    locationId: location?.id,
    ...(filterValues.status && FILTERS_BY_STATUS[filterValues.status]),
    urgency: filterValues.urgency ?? undefined,
    ...filterValues.category,
    dateFrom: filterValues.dateRange?.from,
    dateTo: filterValues.dateRange?.to,
  }
  const jobs = useJobs({ ...filters, segment })

  function handleSegmentChange(nextSegment: Schemas["JobSegment"]) {
    if (nextSegment === segment) return
    setSegment(nextSegment)
    // The segments have no status in common.
    setFilterValues({ ...filterValues, status: null })
  }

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
            onChange={handleSegmentChange}
          />
          <SearchField
            value={text}
            onChangeText={setText}
            placeholder={t("jobs.search")}
          />
          <JobFilterBar
            segment={segment}
            values={filterValues}
            onChange={setFilterValues}
          />
        </TabHeader>
      }
    >
      <PagedList
        key={segment}
        query={jobs}
        items={jobs.data}
        header={segment === "current" ? <QueuedRequests /> : undefined}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => (
          <JobRow job={item} hidesLocation={location !== undefined} />
        )}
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
