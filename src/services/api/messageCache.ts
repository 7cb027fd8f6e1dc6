import type { InfiniteData, QueryKey } from "@tanstack/react-query"
import type { CacheRuntime } from "services/runtime/runtime"
import { readData } from "./client"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"

export type Message = Schemas["Message"]

type MessagePage = Schemas["MessagePage"]
/** Pages and their messages are newest first. */
type Thread = InfiniteData<MessagePage>

function getMessagesQueryKey(jobId: string): QueryKey {
  return getQueryKey("/jobs/{jobId}/messages", { path: { jobId } })
}

/** Adds the newest page to a cached thread. A refetch would load every page again. */
export async function fetchNewMessages(
  { api, queryClient }: CacheRuntime,
  jobId: string
): Promise<void> {
  const queryKey = getMessagesQueryKey(jobId)
  const query = queryClient.getQueryCache().find({ queryKey })
  if (!query) return
  const [newestPage] = await Promise.allSettled([
    readData(
      api.GET("/jobs/{jobId}/messages", { params: { path: { jobId } } })
    ),
    // A fetch that started earlier would overwrite the result.
    query.promise,
  ])
  if (newestPage.status === "rejected") {
    return queryClient.invalidateQueries({ queryKey })
  }
  queryClient.setQueryData<Thread>(queryKey, (thread) =>
    mergeNewestPage(thread, newestPage.value)
  )
}

export function addSentMessage(runtime: CacheRuntime, message: Message): void {
  const queryKey = getMessagesQueryKey(message.jobId)
  const thread = runtime.queryClient.setQueryData<Thread>(
    queryKey,
    (cachedThread) => cachedThread && addMessages(cachedThread, [message])
  )
  if (!thread || runtime.queryClient.isFetching({ queryKey })) {
    fetchNewMessages(runtime, message.jobId)
  }
}

function mergeNewestPage(
  thread: Thread | undefined,
  page: MessagePage
): Thread {
  const oldestMessage = page.results.at(-1)
  const isContiguous =
    thread && oldestMessage && hasMessage(thread, oldestMessage)
  return isContiguous
    ? addMessages(thread, page.results)
    : { pages: [page], pageParams: [null] }
}

/** Replaces the cached copies of `messages`, whose author may have a new name. */
function addMessages(thread: Thread, messages: readonly Message[]): Thread {
  const messageIds = new Set(messages.map(({ id }) => id))
  const pages = thread.pages.map((page, pageIndex) => ({
    ...page,
    results: [
      ...(pageIndex === 0 ? messages : []),
      ...page.results.filter(({ id }) => !messageIds.has(id)),
    ].sort(compareNewestFirst),
  }))
  return { ...thread, pages }
}

function hasMessage(thread: Thread, { id }: Message): boolean {
  return thread.pages.some((page) =>
    page.results.some((message) => message.id === id)
  )
}

function compareNewestFirst(a: Message, b: Message): number {
  return Date.parse(b.sentAt) - Date.parse(a.sentAt)
}
