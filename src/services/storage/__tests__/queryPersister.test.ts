import { dehydrate, QueryCache, QueryObserver } from "@tanstack/react-query"
import { createQueryClient } from "services/api/queryClient"
import {
  createQueryPersister,
  QUERY_CACHE_KEY,
  WRITE_INTERVAL_MS,
} from "services/storage/queryPersister"
import { storage } from "services/storage/storage"

function buildQuery(queryKey, data, dataUpdatedAt = 0) {
  return { queryKey, state: { data, dataUpdatedAt } }
}

function buildClient(queries) {
  return { timestamp: 1, buster: "", clientState: { queries, mutations: [] } }
}

function persistAndRestore(queries) {
  const persister = createQueryPersister(new QueryCache())
  persister.persistClient(buildClient(queries))
  persister.flush()
  return persister.restoreClient().clientState.queries
}

/** Ten job details of 8 kB for each day of a year. */
function buildYearOfJobs() {
  return Array.from({ length: 3650 }, (_, index) =>
    buildQuery(
      ["get", "/jobs/{jobId}", { params: { path: { jobId: index } } }],
      "x".repeat(8000),
      index + 1
    )
  )
}

/** A query of 20 kB for each of 300 locations. */
function buildLocationQueries(path) {
  return Array.from({ length: 300 }, (_, locationId) =>
    buildQuery(
      ["get", path, { params: { query: { locationId } } }],
      "x".repeat(20_000),
      locationId + 1
    )
  )
}

function createFullQueryClient() {
  const queryClient = createQueryClient()
  for (const { queryKey, state } of buildLocationQueries("/equipment")) {
    queryClient.setQueryData(queryKey, state.data, {
      updatedAt: state.dataUpdatedAt,
    })
  }
  return queryClient
}

function persistQueryClient(queryClient) {
  const persister = createQueryPersister(queryClient.getQueryCache())
  persister.persistClient(buildClient(dehydrate(queryClient).queries))
  persister.flush()
}

afterEach(() => jest.useRealTimers())

test("a year of use is stored in under 2 MB", () => {
  persistAndRestore(buildYearOfJobs())

  expect(storage.getString(QUERY_CACHE_KEY).length).toBeLessThan(2_000_000)
})

test("a full cache keeps the catalog, then the newest queries", () => {
  const categories = buildQuery(["get", "/categories"], [])
  const jobs = buildYearOfJobs()

  const storedQueries = persistAndRestore([categories, ...jobs])

  expect(storedQueries.slice(0, 2)).toEqual([categories, jobs.at(-1)])
})

test("a full cache keeps the job of an open visit, however old", () => {
  const visits = {
    pages: [{ results: [] }, { results: [{ jobId: 0 }] }],
    pageParams: [null, "cursor"],
  }
  const jobs = buildYearOfJobs()

  const storedQueries = persistAndRestore([
    buildQuery(["get", "/visits"], visits),
    ...jobs,
  ])

  expect(storedQueries[1]).toEqual(jobs[0])
})

test("a full cache drops an old week of the schedule", () => {
  const week = buildQuery(["get", "/visits"], ["x".repeat(20_000)])

  expect(persistAndRestore([week, ...buildYearOfJobs()])).not.toContainEqual(
    week
  )
})

test("a full cache keeps the equipment history of the earliest visit", () => {
  const results = Array.from({ length: 400 }, (_, jobId) => ({ jobId }))
  const visits = { pages: [{ results }], pageParams: [null] }
  const history = buildQuery(
    ["get", "/jobs/{jobId}/equipment", { params: { path: { jobId: 0 } } }],
    "x".repeat(9000)
  )

  const storedQueries = persistAndRestore([
    buildQuery(["get", "/visits"], visits),
    history,
    ...buildYearOfJobs(),
  ])

  expect(storedQueries[2]).toEqual(history)
})

test("a full cache drops an old period's visits", () => {
  const pastVisits = buildQuery(
    ["get", "/visits", { params: { query: { periodStart: "2026-01-05" } } }],
    {
      pages: [{ results: [{ accessNotes: "x".repeat(9000) }] }],
      pageParams: [null],
    }
  )

  const storedQueries = persistAndRestore([pastVisits, ...buildYearOfJobs()])

  expect(storedQueries).not.toContainEqual(pastVisits)
})

test.each(["/equipment", "/home"])(
  "%s of 300 locations does not push out the catalog",
  (path) => {
    const categories = buildQuery(["get", "/categories"], "x".repeat(60_000))

    expect(
      persistAndRestore([categories, ...buildLocationQueries(path)])
    ).toContainEqual(categories)
  }
)

test("a full cache keeps a location's equipment, however old", () => {
  const [equipmentList] = buildLocationQueries("/equipment")

  expect(
    persistAndRestore([equipmentList, ...buildYearOfJobs()])
  ).toContainEqual(equipmentList)
})

test("a long session keeps under 4 million characters in memory", () => {
  const queryClient = createFullQueryClient()

  persistQueryClient(queryClient)

  expect(JSON.stringify(dehydrate(queryClient)).length).toBeLessThan(4_001_000)
})

test("an observed query stays in memory, however old", () => {
  const queryClient = createFullQueryClient()
  const { queryKey } = buildLocationQueries("/equipment")[0]
  const observer = new QueryObserver(queryClient, { queryKey, enabled: false })
  const unsubscribe = observer.subscribe(() => {})

  persistQueryClient(queryClient)
  unsubscribe()

  expect(queryClient.getQueryData(queryKey)).toBeDefined()
})

test("a paged list is stored with its first page", () => {
  const data = { pages: ["first", "second"], pageParams: [null, "cursor"] }

  const [storedQuery] = persistAndRestore([buildQuery(["get", "/jobs"], data)])

  expect(storedQuery.state.data).toEqual({
    pages: ["first"],
    pageParams: [null],
  })
})

test("changes within the write interval cause one write", () => {
  jest.useFakeTimers()
  const setSpy = jest.spyOn(storage, "set")
  const persister = createQueryPersister(new QueryCache())

  for (let index = 0; index < 100; index += 1) {
    persister.persistClient(buildClient([buildQuery(["get", "/home"], index)]))
  }
  jest.advanceTimersByTime(WRITE_INTERVAL_MS)

  expect(setSpy).toHaveBeenCalledTimes(1)
})

test("removeClient cancels a pending write", () => {
  const persister = createQueryPersister(new QueryCache())
  persister.persistClient(
    buildClient([buildQuery(["get", "/home"], "private")])
  )

  persister.removeClient()
  persister.flush()

  expect(persister.restoreClient()).toBeUndefined()
})
