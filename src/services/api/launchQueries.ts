import type { Query, QueryClient } from "@tanstack/react-query"
import { getQueryPath } from "./queryKeys"
import type { QueryPath } from "./types"

/** The queries that Home and the request form can't open without. */
const LAUNCH_PATHS: readonly QueryPath[] = [
  "/home",
  "/categories",
  "/locations",
  "/equipment",
]

function isEmptyLaunchQuery({ queryKey, state }: Query): boolean {
  return (
    state.data === undefined && LAUNCH_PATHS.includes(getQueryPath(queryKey))
  )
}

/**
 * Calls `task` once no query of LAUNCH_PATHS is loading for the first time, so that it
 * takes none of their bandwidth. Returns the function that cancels the call.
 */
export function runAfterLaunchQueries(
  queryClient: QueryClient,
  task: () => void
): () => void {
  const unsubscribe = queryClient.getQueryCache().subscribe(runIfLoaded)

  function runIfLoaded(): void {
    if (queryClient.isFetching({ predicate: isEmptyLaunchQuery })) return
    unsubscribe()
    task()
  }

  runIfLoaded()
  return unsubscribe
}
