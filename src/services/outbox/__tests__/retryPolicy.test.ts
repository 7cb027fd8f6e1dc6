import { createStubbedRuntime } from "test/stubbedRuntime"
import { getRetryDelay } from "../retryPolicy"

test("a 429 is retried after its Retry-After", async () => {
  const { api } = createStubbedRuntime(() =>
    Response.json(
      { code: "rate_limited" },
      { status: 429, headers: { "Retry-After": "600" } }
    )
  )

  const error = await api.GET("/me").catch((apiError) => apiError)

  expect(getRetryDelay(0, error)).toBe(600_000)
})
