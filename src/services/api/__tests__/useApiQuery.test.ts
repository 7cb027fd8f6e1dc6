import { QueryObserver } from "@tanstack/react-query"
import { waitFor } from "@testing-library/react-native"
import { ApiError, NetworkError } from "services/api/errors"
import { getQueryKey } from "services/api/queryKeys"
import { getQueryOptions } from "services/api/useApiQuery"
import { createStubbedRuntime } from "test/stubbedRuntime"

const PATH = "/plans/{planId}"
const params = { path: { planId: "plan-1" } }
const plan = { id: "plan-1" }

function createPlanQuery(response) {
  const { queryApi, queryClient } = createStubbedRuntime(() => response)
  const options = getQueryOptions(queryApi, PATH, { params })
  return { queryClient, options: { ...options, retry: false } }
}

test("getQueryKey returns the key that the library stores a response under", async () => {
  const { queryClient, options } = createPlanQuery(Response.json(plan))

  await queryClient.prefetchQuery(options)

  expect(queryClient.getQueryData(getQueryKey(PATH, params))).toEqual(plan)
})

test("a response that arrives after the query unmounts is cached", async () => {
  const { queryClient, options } = createPlanQuery(Response.json(plan))
  const unmount = new QueryObserver(queryClient, options).subscribe(() => {})

  unmount()

  await waitFor(() =>
    expect(queryClient.getQueryData(options.queryKey)).toEqual(plan)
  )
})

test.each([
  ["an API error body", '{"code":"not_found","message":"Gone"}', ApiError],
  ["a text body", "Not Found", NetworkError],
  ["no body", null, NetworkError],
])("an error status with %s rejects the query", async (_, body, errorClass) => {
  const response = new Response(body, { status: 404 })
  const { queryClient, options } = createPlanQuery(response)

  await expect(queryClient.fetchQuery(options)).rejects.toThrow(errorClass)
})
