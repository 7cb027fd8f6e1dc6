import type { JobFilters } from "services/api/jobs"
import FilteredJobsScreen from "./FilteredJobsScreen/FilteredJobsScreen"
import LocationOverviewScreen from "./LocationOverviewScreen/LocationOverviewScreen"
import UpcomingVisitsScreen from "./UpcomingVisitsScreen/UpcomingVisitsScreen"

export type RestaurantParamList = {
  FilteredJobs: { title: string; subtitle?: string; filters: JobFilters }
  LocationOverview: undefined
  UpcomingVisits: undefined
}

export const restaurantScreens = {
  FilteredJobs: FilteredJobsScreen,
  LocationOverview: LocationOverviewScreen,
  UpcomingVisits: UpcomingVisitsScreen,
}
