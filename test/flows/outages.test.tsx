import { screen, waitFor } from "@testing-library/react-native"
import { getQueryOptions } from "services/api/useApiQuery"
import { signIn } from "test/api/accounts"
import { createJob } from "test/api/jobs"
import { openAsCoordinator } from "test/coordinatorSteps"
import { HeadlessApp } from "test/HeadlessApp"
import { network } from "test/network"
import { createUuid } from "utils/createUuid"

test("the queue warns a coordinator of a late scheduler", async () => {
  network.interceptRequests("GET /health", async () =>
    Response.json({
      status: "ok",
      schedulerAgeSeconds: 900,
      isSchedulerLate: true,
    })
  )

  await openAsCoordinator()

  expect(
    await screen.findByText("Automatic tasks are running late")
  ).toBeOnTheScreen()
})

describe("when a restore ends the session", () => {
  let app: HeadlessApp

  beforeEach(async () => {
    const { requester } = await createJob()
    const account = await signIn(requester)
    app = new HeadlessApp()
    const { session, queryClient, queryApi } = app.runtime
    await session.start(account)
    await queryClient.fetchQuery(getQueryOptions(queryApi, "/jobs"))
    network.goOffline()
    app.queueMessage(createUuid(), "The side door is open")
    await requester.api.post("/auth/signout", {
      refreshToken: account.refreshToken,
    })
    network.goOnline()
    await waitFor(() => expect(session.user).toBeNull())
    await session.start(await signIn(requester))
    await app.waitUntilSettled()
  })

  afterEach(() => app.stop())

  test("the cached rows are dropped", () => {
    expect(app.runtime.queryClient.getQueryCache().getAll()).toEqual([])
  })

  test("an unsent message is kept, even if its job no longer exists", () => {
    expect(app.runtime.outbox.items).toMatchObject([
      { text: "The side door is open", refusalReason: expect.any(String) },
    ])
  })
})
