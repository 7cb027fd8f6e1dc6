import { fireEvent, screen, within } from "@testing-library/react-native"
import { advanceJob, createJob } from "test/api/jobs"
import { pressText } from "test/interactions"
import { renderApp } from "test/renderApp"

function createEmergency(stage, parties = {}) {
  return createJob({ stage, request: { urgency: "emergency" }, ...parties })
}

async function findCard() {
  return within(await screen.findByTestId("emergency-card"))
}

test("the card of an emergency calls its vendor", async () => {
  const { requester, vendor } = await createEmergency("assigned")
  const app = await renderApp({ account: requester })

  await pressText(`Call ${vendor.name}`)

  expect(app.device.links.openUrl).toHaveBeenCalledWith("tel:+12125550142")
})

test("the card follows a change by another user", async () => {
  const scenario = await createEmergency("submitted")
  await renderApp({ account: scenario.approver })
  const card = await findCard()

  await advanceJob(scenario, "assigned")

  expect(await card.findByText("Sent to a vendor")).toBeOnTheScreen()
})

test("the card opens the quote that waits for approval", async () => {
  const { approver } = await createEmergency("quoted")
  await renderApp({ account: approver })

  fireEvent.press((await findCard()).getByText(/^\$500\.00/))

  expect(await screen.findByText("Approve $500.00")).toBeOnTheScreen()
})

test("See all lists only the open emergencies, including one without a card", async () => {
  const ordinary = await createJob({ stage: "submitted" })
  const parties = { restaurant: ordinary, vendor: ordinary }
  const oldest = await createEmergency("submitted", parties)
  await Promise.all([1, 2, 3].map(() => createEmergency("submitted", parties)))
  await renderApp({ account: ordinary.approver })
  await screen.findByText("4 emergencies")

  fireEvent.press(screen.getAllByText("See all")[0])

  await screen.findByText("Open emergencies")
  await screen.findByText(new RegExp(`#${oldest.job.jobNumber}`))
  expect(screen.getAllByText(/#\d+/)).toHaveLength(4)
})
