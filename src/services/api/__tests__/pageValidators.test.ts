import { dehydrate, hydrate } from "@tanstack/react-query"
import { createApiClient } from "services/api/client"
import { getAllPagesQueryOptions } from "services/api/pagination"
import { createQueryClient } from "services/api/queryClient"

let serverPages
let statuses
let queryClient

const api = createApiClient("https://api.test", async (request) => {
  const index = Number(new URL(request.url).searchParams.get("cursor"))
  const next = serverPages[index + 1] ? `?cursor=${index + 1}` : null
  const etag = `W/"${serverPages[index]}${next}"`
  const response =
    request.headers.get("If-None-Match") === etag
      ? new Response(null, { status: 304 })
      : Response.json(
          { results: serverPages[index], next },
          { headers: { ETag: etag } }
        )
  statuses.push(response.status)
  return response
})

function getOptions() {
  return getAllPagesQueryOptions({ api, queryClient } as never, "/locations")
}

function fetchRows() {
  statuses = []
  return queryClient.fetchQuery({ ...getOptions(), staleTime: 0 })
}

beforeEach(async () => {
  serverPages = [["a", "b"], ["c"]]
  queryClient = createQueryClient()
  await fetchRows()
})

test("an unchanged list keeps its rows without a body", async () => {
  expect(await fetchRows()).toEqual(["a", "b", "c"])
  expect(statuses).toEqual([304, 304])
})

test("only a changed page is downloaded", async () => {
  serverPages[1] = ["c", "d"]

  expect(await fetchRows()).toEqual(["a", "b", "c", "d"])
  expect(statuses).toEqual([304, 200])
})

test("a page that no longer exists is dropped", async () => {
  serverPages.pop()

  expect(await fetchRows()).toEqual(["a", "b"])
})

test("a changed list is revalidated with its new ETags", async () => {
  serverPages[0] = ["b"]
  await fetchRows()

  expect(await fetchRows()).toEqual(["b", "c"])
  expect(statuses).toEqual([304, 304])
})

test("a restored cache keeps the ETags", async () => {
  const storedJson = JSON.stringify(dehydrate(queryClient))
  queryClient = createQueryClient()
  hydrate(queryClient, JSON.parse(storedJson))

  expect(await fetchRows()).toEqual(["a", "b", "c"])
  expect(statuses).toEqual([304, 304])
})

test("an evicted list is downloaded in full", async () => {
  queryClient.removeQueries()

  expect(await fetchRows()).toEqual(["a", "b", "c"])
  expect(statuses).toEqual([200, 200])
})

test("a list that the app patched is downloaded in full", async () => {
  queryClient.setQueryData(getOptions().queryKey, ["a", "patched", "c"])

  expect(await fetchRows()).toEqual(["a", "b", "c"])
  expect(statuses).toEqual([200, 200])
})
