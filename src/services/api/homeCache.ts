import type { Query } from "@tanstack/react-query"
import type { CacheRuntime } from "services/runtime/runtime"
import type { ChangeScope } from "./changeScope"
import { readData } from "./client"
import { patchQuery } from "./patchQuery"
import { getQueryRequest } from "./queryKeys"
import type { Schemas } from "./types"

type Home = Schemas["Home"]

/** Reloads only the parts of the Home `query` that `scopes` can have changed. */
export function refreshHome(
  runtime: CacheRuntime,
  query: Query,
  scopes: readonly ChangeScope[]
): Promise<void> {
  const filters = getQueryRequest<"/home">(query.queryKey)?.params?.query
  const nextStep = [
    ...new Set(
      scopes.flatMap((scope) => scope.nextSteps as Schemas["NextStep"][])
    ),
  ]
  const topic = [...new Set(scopes.flatMap((scope) => scope.topics))]

  return patchQuery<Home>(query, async (home) => {
    const changes = await readData(
      runtime.api.GET("/home/changes", {
        params: { query: { ...filters, nextStep, topic } },
      })
    )
    const groups = [
      ...home.groups.filter((group) => !nextStep.includes(group.nextStep)),
      ...changes.groups,
    ].sort(
      (a, b) =>
        a.stepIndex - b.stepIndex ||
        Number(b.isWaitingForMe) - Number(a.isWaitingForMe)
    )
    return { ...home, ...changes, groups }
  })
}
