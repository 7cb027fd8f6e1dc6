import type { JobFilters } from "services/api/jobs"
import FilteredJobsScreen from "./FilteredJobsScreen/FilteredJobsScreen"
import UpcomingVisitsScreen from "./UpcomingVisitsScreen/UpcomingVisitsScreen"

export type RestaurantParamList = {
  FilteredJobs: { title: string; subtitle?: string; filters: JobFilters }
  UpcomingVisits: undefined
}

export const restaurantScreens = {
  FilteredJobs: FilteredJobsScreen,
  UpcomingVisits: UpcomingVisitsScreen,
}
