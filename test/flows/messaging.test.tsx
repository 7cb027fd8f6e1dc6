import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { storage } from "services/storage/storage"
import { createJob, type JobScenario } from "test/api/jobs"
import { listMessages, sendMessage } from "test/api/messages"
import { setAppState } from "test/appState"
import {
  fillFields,
  pressLabel,
  pressText,
  waitUntilRemoved,
} from "test/interactions"
import { network } from "test/network"
import { renderApp } from "test/renderApp"
import { REJECTION } from "test/requestPatterns"

const VENDOR_TEXT = "On the way."
const OWN_TEXT = "Use the side door."

let scenario: JobScenario

beforeEach(async () => {
  scenario = await createJob({ stage: "assigned", vendor: scenario })
  await sendAsVendor(VENDOR_TEXT)
})

function sendAsVendor(text: string) {
  return sendMessage(scenario.vendorUser, scenario.job.id, { text })
}

function listServerMessages() {
  return listMessages(scenario.vendorUser, scenario.job.id)
}

function getChatParams() {
  return { jobId: scenario.job.id, tab: "messages" }
}

async function openChat() {
  const app = await renderApp({
    account: scenario.requester,
    route: "JobDetail",
    params: getChatParams(),
  })
  await screen.findByText(VENDOR_TEXT)
  return app
}

async function sendText(text: string) {
  await fillFields({ Message: text })
  await pressLabel("Send message")
}

async function waitUntilSent() {
  await waitUntilRemoved("Pending")
}

test("acceptance check 11: an offline message is pending, then sent", async () => {
  await openChat()
  network.goOffline()

  await sendText(OWN_TEXT)

  expect(screen.getByText("Pending")).toBeOnTheScreen()
  expect(
    screen.getByText("Offline · 1 message will send later")
  ).toBeOnTheScreen()

  network.goOnline()

  await waitUntilSent()
  expect(screen.getByText(OWN_TEXT)).toBeOnTheScreen()
  expect(await listServerMessages()).toMatchObject([
    { text: VENDOR_TEXT },
    { text: OWN_TEXT },
  ])
})

test("a double tap on Send sends one message", async () => {
  await openChat()
  await fillFields({ Message: OWN_TEXT })
  const sendButton = screen.getByLabelText("Send message")

  fireEvent.press(sendButton)
  fireEvent.press(sendButton)

  await waitUntilSent()
  expect(await listServerMessages()).toHaveLength(2)
})

test("a photo is sent as a message", async () => {
  await openChat()
  await pressLabel("Add a photo")
  await pressText("Choose from library")
  await screen.findByLabelText(/^Remove photo/)

  await pressLabel("Send message")

  await waitUntilSent()
  expect((await listServerMessages())[1]?.photo).toHaveProperty("thumbnailUrl")
})

test("a message written while the socket is down appears once", async () => {
  await openChat()
  await sendAsVendor("Parking now.")
  await screen.findByText("Parking now.")

  network.dropSockets()
  await sendAsVendor("At the door.")

  expect(await screen.findAllByText("At the door.")).toHaveLength(1)
})

test("a message written while the app is in the background appears on return", async () => {
  await openChat()
  setAppState("background")
  await sendAsVendor("At the door.")

  setAppState("active")

  expect(await screen.findByText("At the door.")).toBeOnTheScreen()
})

test("an offline cold start shows the chat and its draft", async () => {
  const app = await openChat()
  await fillFields({ Message: OWN_TEXT })
  await waitFor(() =>
    expect(storage.getString("persist:store")).toContain(OWN_TEXT)
  )
  network.goOffline()

  await app.restart()
  app.navigate("JobDetail", getChatParams())

  expect(await screen.findByText(VENDOR_TEXT)).toBeOnTheScreen()
  expect(screen.getByLabelText("Message")).toHaveDisplayValue(OWN_TEXT)
})

test("reading the chat clears the job's unread count", async () => {
  const app = await renderApp({ account: scenario.requester })
  await screen.findByLabelText("1 unread message")

  app.navigate("JobDetail", getChatParams())
  await waitFor(() => expect(network.countRequests(/messages\/read/)).toBe(1))
  app.goBack()

  await waitFor(() =>
    expect(screen.queryAllByLabelText("1 unread message").length).toBe(0)
  )
})

describe("a rejected message", () => {
  beforeEach(async () => {
    await openChat()
    network.failRequests(/^POST .*\/messages$/, REJECTION)
    await sendText(OWN_TEXT)
    await screen.findByText("Not sent. Not allowed.")
  })

  test("returns to the composer on Edit", async () => {
    await pressText("Edit")

    expect(screen.getByLabelText("Message")).toHaveDisplayValue(OWN_TEXT)
    expect(screen.queryByText(/^Not sent/)).toBeNull()
  })

  test("is removed by Delete after a confirmation", async () => {
    await pressText("Delete")
    await pressText("Delete message")

    await waitUntilRemoved(OWN_TEXT)
  })
})
