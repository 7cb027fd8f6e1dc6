import i18n from "locales/i18n"
import { readData } from "services/api/client"
import { ApiError } from "services/api/errors"
import { invalidateAfter } from "services/api/invalidation"
import { applyJobDetail, refreshJob } from "services/api/jobCache"
import type { JobDetail } from "services/api/jobs"
import { convertToServerTime, hasServerTime } from "services/api/serverClock"
import { isClientIdConflict } from "services/api/writes"
import type { CacheRuntime } from "services/runtime/runtime"
import { showToast } from "services/toast/toast"
import { isRejection, requireId } from "./retryPolicy"
import type { QueuedVisitItem } from "./types"

const NO_CONTENT_STATUS = 204

const ROUTES = {
  visitStart: "POST /jobs/{jobId}/visit/start",
  visitReport: "POST /jobs/{jobId}/visit/finish",
} as const

/**
 * Posts `item`, with one of `uploadIds` for each of its `photos`. Resolves to
 * the job, or to null if the server accepted `item` from a former technician.
 */
export async function postVisitItem(
  runtime: CacheRuntime,
  item: QueuedVisitItem,
  uploadIds: string[]
): Promise<JobDetail | null> {
  try {
    const occurredAt = await getOccurredAt(runtime, item)
    const job = await postOnce(runtime, item, uploadIds, occurredAt)
    if (job) applyJobDetail(runtime, job)
    else refreshJob(runtime, item.jobId)
    invalidateAfter(runtime, ROUTES[item.kind])
    if (item.kind === "visitReport") {
      showToast({ message: i18n.t("vendor:finish.done"), tone: "success" })
    }
    return job
  } catch (error) {
    if (isRejection(error as Error)) {
      refreshJob(runtime, item.jobId)
      invalidateAfter(runtime, ROUTES[item.kind])
    }
    throw error
  }
}

/** Returns the time of `item` by the server's clock, since the phone's may be wrong. */
async function getOccurredAt(
  { api }: CacheRuntime,
  item: QueuedVisitItem
): Promise<string | undefined> {
  if (item.isTimeOmitted) return undefined
  if (!hasServerTime()) await api.GET("/me")
  return convertToServerTime(item.occurredAt)
}

/** Also succeeds if the server already has what `item` records. */
async function postOnce(
  { api }: CacheRuntime,
  item: QueuedVisitItem,
  uploadIds: string[],
  occurredAt: string | undefined
): Promise<JobDetail | null> {
  const params = { path: { jobId: item.jobId } }
  const body = { clientId: item.clientId, occurredAt }
  const isCertificate = (index: number) => item.photos[index]?.isCertificate
  try {
    const { data, response } = await (item.kind === "visitStart"
      ? api.POST("/jobs/{jobId}/visit/start", { params, body })
      : api.POST("/jobs/{jobId}/visit/finish", {
          params,
          body: {
            ...body,
            ...item.body,
            photoIds: uploadIds.filter((_, index) => !isCertificate(index)),
            certificateIds: uploadIds.filter((_, index) =>
              isCertificate(index)
            ),
          },
        }))
    return response.status === NO_CONTENT_STATUS ? null : requireId(data)
  } catch (error) {
    // A repeat's content differs from the original's if the clock offset changed.
    const isRecorded =
      isClientIdConflict(error) ||
      (error instanceof ApiError && error.code === "visit_already_started")
    if (!isRecorded) throw error
    return readData(api.GET("/jobs/{jobId}", { params }))
  }
}
