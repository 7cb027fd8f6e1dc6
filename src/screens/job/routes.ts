import JobDetailScreen from "./JobDetailScreen/JobDetailScreen"

export type JobTab = "quote" | "schedule" | "invoice" | "messages"

export type JobParamList = {
  JobDetail: { jobId: string; tab?: JobTab }
}

export const jobScreens = {
  JobDetail: JobDetailScreen,
}
