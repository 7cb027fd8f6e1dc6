import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import type { JobDetail } from "services/api/jobs"
import type { CurrentUser } from "services/session/Session"
import { network } from "test/network"
import { renderComponent } from "test/renderComponent"
import ChatRowView from "../components/ChatRowView/ChatRowView"
import MessagesTab from "../MessagesTab"

// Counts the renders of the real row.
jest.mock("../components/ChatRowView/ChatRowView", () =>
  jest.fn(jest.requireActual("../components/ChatRowView/ChatRowView").default)
)

// 23:58 on January 4 in New York.
const FIRST_SENT_AT = Date.parse("2026-01-05T04:58:00Z")

function getSentAt(index: number) {
  return new Date(FIRST_SENT_AT + index * 60_000).toISOString()
}

function buildPage(
  firstIndex: number,
  count: number,
  next: string | null = null
) {
  const results = Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset
    return {
      id: `id-${index}`,
      clientId: `client-${index}`,
      authorId: "vendor-user",
      authorName: "Marcus Reed",
      authorCompany: "Northline",
      text: `Text ${index}`,
      photo: null,
      sentAt: getSentAt(index),
    }
  })
  return { results: results.reverse(), next }
}

function renderChat(pages: object[], events: object[] = []) {
  network.interceptRequests(/^GET .*messages$/, async (request) =>
    Response.json(pages[request.url.includes("cursor") ? 1 : 0])
  )
  network.interceptRequests(
    /read$/,
    async () => new Response(null, { status: 204 })
  )
  const job = {
    id: "job",
    jobNumber: 1042,
    vendorId: "vendor",
    location: { timezone: "America/New_York" },
    events,
  }
  const user = { id: "requester" } as CurrentUser
  const { runtime } = renderComponent(<></>, { user })
  runtime.session.start({
    user,
    accessToken: "access",
    refreshToken: "refresh",
  })
  screen.rerender(<MessagesTab job={job as JobDetail} />)
  return runtime
}

function listTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map((element) => element.props.children)
}

test("a chat of 5,000 messages mounts under 60 rows", async () => {
  renderChat([buildPage(0, 5000)])

  await screen.findByText("Text 4999")

  expect(listTexts(/^Text/).length).toBeLessThan(60)
})

test("a keystroke re-renders no message", async () => {
  renderChat([buildPage(0, 5)])
  await screen.findByText("Text 4")
  const renderCount = jest.mocked(ChatRowView).mock.calls.length

  fireEvent.changeText(screen.getByLabelText("Message"), "H")

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("H")
  expect(ChatRowView).toHaveBeenCalledTimes(renderCount)
})

test("a queued message stays mounted when the messages arrive", async () => {
  let releaseMessages
  const messagesResponse = new Promise<Response>((resolve) => {
    releaseMessages = () => resolve(Response.json(buildPage(0, 1)))
  })
  network.interceptRequests(/^GET .*messages$/, () => messagesResponse)
  network.holdRequests(/^POST .*messages$/)
  const { outbox, session } = renderChat([])
  await waitFor(() => expect(session.user).toBeTruthy())
  const stopOutbox = await act(async () => outbox.start(session))
  act(() =>
    outbox.sendMessage({
      clientId: "queued",
      jobId: "job",
      jobNumber: 1042,
      text: "Queued text",
      photoNames: [],
    })
  )
  const queuedText = await screen.findByText("Queued text")

  releaseMessages()
  await screen.findByText("Text 0")

  expect(screen.getByText("Queued text") === queuedText).toBe(true)
  act(stopOutbox)
})

test("days change at midnight in the location's time zone", async () => {
  renderChat([buildPage(0, 4)])
  await screen.findByText("Text 0")

  expect(listTexts(/^Jan/).sort()).toEqual(["Jan 4, 2026", "Jan 5, 2026"])
})

test("consecutive messages name their author and company once", async () => {
  renderChat([buildPage(10, 3)])
  await screen.findByText("Text 10")

  expect(screen.getAllByText("Marcus Reed · Northline")).toHaveLength(1)
})

test("a job event shows among the messages", async () => {
  renderChat(
    [buildPage(10, 2)],
    [{ id: "event", kind: "payment_recorded", at: getSentAt(10.5) }]
  )

  expect(await screen.findByText("Payment recorded")).toBeOnTheScreen()
})

test("reaching the top loads the older page", async () => {
  renderChat([
    buildPage(12, 2, "http://api.example/?cursor=older"),
    buildPage(10, 2),
  ])

  expect(await screen.findByText("Text 10")).toBeOnTheScreen()
})

test("text over the limit is kept, explained and not sendable", async () => {
  renderChat([buildPage(0, 0)])
  await screen.findByText("No messages yet")

  fireEvent.changeText(screen.getByLabelText("Message"), "a".repeat(2003))

  expect(
    screen.getByText("This message is 3 characters too long.")
  ).toBeOnTheScreen()
  expect(screen.getByLabelText("Send message")).toBeDisabled()
})
