import { screen } from "@testing-library/react-native"
import { advanceJob, createJob, type JobScenario } from "test/api/jobs"
import { listMessages } from "test/api/messages"
import { fillFields, pressLabel, waitUntilRemoved } from "test/interactions"
import { network } from "test/network"
import { renderApp } from "test/renderApp"

const TEXT = "The key is at the bar."
const SHARING_NOTICE = "The vendor will read this once they accept."

function openChat({ requester, job }: JobScenario) {
  return renderApp({
    account: requester,
    route: "JobDetail",
    params: { jobId: job.id, tab: "messages" },
  })
}

async function sendSharedText() {
  await screen.findByText(SHARING_NOTICE)
  await fillFields({ Message: TEXT })
  await pressLabel("Send message")
}

test("a message before the first assignment reaches the vendor that accepts", async () => {
  const scenario = await createJob()
  await openChat(scenario)
  await sendSharedText()
  await waitUntilRemoved("Pending")

  await advanceJob(scenario, "accepted")

  expect(
    await listMessages(scenario.vendorUser, scenario.job.id)
  ).toMatchObject([{ text: TEXT }])
})

test("a shared message that was queued offline is sent after the assignment", async () => {
  const scenario = await createJob()
  await openChat(scenario)
  await screen.findByText("No messages yet")
  network.goOffline()
  await sendSharedText()
  await advanceJob(scenario, "accepted")

  network.goOnline()
  await waitUntilRemoved("Pending")

  expect(
    await listMessages(scenario.vendorUser, scenario.job.id)
  ).toMatchObject([{ text: TEXT }])
})

test("the composer of a returned job says that it is not shared", async () => {
  const scenario = await createJob({ stage: "assigned" })
  await scenario.vendorUser.api.post(
    `/jobs/${scenario.job.id}/assignment/decision`,
    { decision: "reject", reason: "Fully booked" }
  )

  await openChat(scenario)

  expect(
    await screen.findByText("The next vendor won't see what you write now.")
  ).toBeOnTheScreen()
})
