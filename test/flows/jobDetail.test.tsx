import {
  fireEvent,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native"
import { buildLines, createJob } from "test/api/jobs"
import { createRestaurant } from "test/api/restaurants"
import { network } from "test/network"
import { renderApp } from "test/renderApp"

async function openJob({ job }, account) {
  const app = await renderApp({
    account,
    route: "JobDetail",
    params: { jobId: job.id },
  })
  await screen.findByText("Timeline")
  return app
}

function postAsVendor({ job, vendorUser }, path, body) {
  return vendorUser.api.post(`/jobs/${job.id}/${path}`, body)
}

function pressButton(label) {
  fireEvent.press(screen.getByLabelText(label))
}

async function findSheet(title) {
  await screen.findByText(title)
  return within(screen.getByTestId("sheet"))
}

async function chooseMenuItem(label) {
  pressButton("More actions")
  const menu = await findSheet(/^Job #/)
  fireEvent.press(menu.getByText(label))
}

async function submitReason(reason, submitLabel) {
  fireEvent.changeText(await screen.findByLabelText("Reason"), reason)
  pressButton(submitLabel)
}

describe("quotes", () => {
  test("a quote within the approval limit is approved automatically", async () => {
    const restaurant = await createRestaurant({ approvalLimit: "300" })
    const scenario = await createJob({ restaurant, stage: "accepted" })

    const job = await postAsVendor(scenario, "quote", {
      lines: buildLines("250.00"),
    })
    await openJob(scenario, scenario.approver)

    expect(screen.getByText("Approved automatically")).toBeOnTheScreen()
    expect(job.status).toBe("quote_approved")
  })

  test("a requester sees a quote over the limit without an Approve button", async () => {
    const restaurant = await createRestaurant({ approvalLimit: "300" })
    const scenario = await createJob({
      restaurant,
      stage: "quoted",
      quoteTotal: "900.00",
    })

    await openJob(scenario, scenario.requester)

    expect(await screen.findByText("Over your $300 limit")).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: /^Approve/ })).toBeNull()
  })

  test("an approver's approval moves the job on and notifies the vendor", async () => {
    const scenario = await createJob({ stage: "quoted", quoteTotal: "900.00" })
    await openJob(scenario, scenario.approver)

    pressButton("Approve $900.00")

    expect(await screen.findByText("Arranging a visit")).toBeOnTheScreen()
    const { results } = await scenario.vendorUser.api.get("/notifications")
    expect(results[0]).toMatchObject({
      kind: "quote_approved",
      jobId: scenario.job.id,
    })
  })

  test("a double tap on Approve sends one decision", async () => {
    const scenario = await createJob({ stage: "quoted" })
    await openJob(scenario, scenario.approver)

    pressButton("Approve $500.00")
    pressButton("Approve $500.00")

    await screen.findByText("Arranging a visit")
    expect(network.countRequests(/quote\/decision/)).toBe(1)
  })

  test("declining a quote returns the job to the vendor with the reason", async () => {
    const scenario = await createJob({ stage: "quoted" })
    await openJob(scenario, scenario.approver)

    pressButton("Decline")
    await submitReason("Too expensive", "Decline quote")

    expect(await screen.findByText("Quote on its way")).toBeOnTheScreen()
    expect(
      await scenario.vendorUser.api.get(`/jobs/${scenario.job.id}`)
    ).toMatchObject({
      status: "assigned",
      quotes: [{ status: "declined", declineReason: "Too expensive" }],
    })
  })

  test("a new quote supersedes the declined one, which stays in the history", async () => {
    const scenario = await createJob({ stage: "quoted" })
    const { job, approver } = scenario
    await approver.api.post(`/jobs/${job.id}/quote/decision`, {
      quoteId: job.quotes[0].id,
      decision: "decline",
      reason: "Too expensive",
    })

    const { quotes } = await postAsVendor(scenario, "quote", {
      lines: buildLines("420.00"),
    })
    await openJob(scenario, approver)

    expect(quotes.map(({ status }) => status)).toEqual([
      "pending",
      "superseded",
    ])
    expect(screen.getByLabelText("Approve $420.00")).toBeOnTheScreen()
    expect(screen.getByText("Too expensive")).toBeOnTheScreen()
  })

  test("a decision on a replaced quote is refused and shows the new quote", async () => {
    const scenario = await createJob({ stage: "quoted" })
    await openJob(scenario, scenario.approver)
    pressButton("Decline")
    await postAsVendor(scenario, "quote", { lines: buildLines("420.00") })

    await submitReason("Too expensive", "Decline quote")

    await waitFor(() =>
      expect(screen.queryByTestId("sheet")).not.toBeOnTheScreen()
    )
    expect(await screen.findByLabelText("Approve $420.00")).toBeOnTheScreen()
  })

  test("a change order is shown as its difference from the approved quote", async () => {
    const scenario = await createJob({ stage: "in_progress" })
    const extraLine = {
      kind: "parts",
      description: "Valve",
      qty: "1",
      unitPrice: "80.00",
    }
    await postAsVendor(scenario, "quote", {
      lines: [...buildLines("500.00"), extraLine],
    })

    await openJob(scenario, scenario.approver)

    expect(
      screen.getByText("$80.00 (16%) over the approved quote")
    ).toBeOnTheScreen()
    expect(screen.getByText("Not on the quote")).toBeOnTheScreen()
  })

  test("Approve is disabled offline, with the reason", async () => {
    const scenario = await createJob({ stage: "quoted" })
    await openJob(scenario, scenario.approver)

    network.goOffline()

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Approve $500.00")).toBeDisabled()
  })
})

describe("visits", () => {
  test("a requester books the only offered time in one tap", async () => {
    const scenario = await createJob({ stage: "slots_proposed" })
    await openJob(scenario, scenario.requester)

    pressButton("Confirm visit")

    expect(await screen.findByText("Visit booked")).toBeOnTheScreen()
  })

  test("a requester confirms finished work", async () => {
    const scenario = await createJob({ stage: "work_finished" })
    await openJob(scenario, scenario.requester)

    pressButton("Yes, it's done")

    expect(await screen.findByText("Invoice on its way")).toBeOnTheScreen()
  })

  test("the vendor reads why the work was not accepted", async () => {
    const scenario = await createJob({ stage: "work_finished" })
    await scenario.requester.api.post(
      `/jobs/${scenario.job.id}/completion/decision`,
      { decision: "reject", reason: "It still drips." }
    )

    await openJob(scenario, scenario.vendorUser)

    expect(screen.getByText("It still drips.")).toBeOnTheScreen()
  })

  test("a chosen tab gives way to the tab of the next step", async () => {
    const scenario = await createJob({ stage: "work_finished" })
    await openJob(scenario, scenario.requester)
    fireEvent.press(screen.getByRole("tab", { name: "Quote" }))
    fireEvent.press(screen.getByRole("tab", { name: "Schedule" }))

    pressButton("Yes, it's done")

    expect(await screen.findByText("No invoice yet")).toBeOnTheScreen()
  })

  test("closing a job unrepaired offers a follow-up request", async () => {
    const scenario = await createJob({ stage: "in_progress" })
    await openJob(scenario, scenario.approver)

    await chooseMenuItem("Close without a repair")
    await submitReason("Not worth it", "Close the job")

    expect(
      await screen.findByLabelText("Request a follow-up")
    ).toBeOnTheScreen()
  })
})

describe("invoices", () => {
  test("a flagged invoice cannot be approved without a note", async () => {
    const scenario = await createJob({
      stage: "invoiced",
      invoiceTotal: "600.00",
    })
    await openJob(scenario, scenario.approver)

    pressButton("Approve $600.00")
    const sheet = await findSheet("Approve this invoice?")
    fireEvent.changeText(sheet.getByLabelText("Note (required)"), "   ")

    expect(
      sheet.getByText("$100.00 (20%) over the approved quote")
    ).toBeOnTheScreen()
    expect(sheet.getByLabelText("Approve $600.00")).toBeDisabled()
  })

  test("a flagged invoice is approved with a note", async () => {
    const scenario = await createJob({
      stage: "invoiced",
      invoiceTotal: "600.00",
    })
    await openJob(scenario, scenario.approver)

    pressButton("Approve $600.00")
    const sheet = await findSheet("Approve this invoice?")
    fireEvent.changeText(
      sheet.getByLabelText("Note (required)"),
      "Agreed by phone"
    )
    fireEvent.press(sheet.getByLabelText("Approve $600.00"))

    expect(await screen.findByLabelText("Pay $600.00")).toBeOnTheScreen()
  })

  test("an approver disputes an invoice", async () => {
    const scenario = await createJob({ stage: "invoiced" })
    await openJob(scenario, scenario.approver)

    pressButton("Dispute")
    await submitReason("The part is under warranty", "Dispute invoice")

    expect(await screen.findByText("Invoice disputed")).toBeOnTheScreen()
  })

  test("a coordinator closes a disputed job with no charge", async () => {
    const scenario = await createJob({ stage: "disputed" })
    await openJob(scenario, scenario.coordinator)

    await chooseMenuItem("Close with no charge")
    await submitReason("Warranty work", "Close with no charge")

    expect(await screen.findByText("Not charged")).toBeOnTheScreen()
  })
})

test("a requester changes the urgency", async () => {
  const scenario = await createJob()
  await openJob(scenario, scenario.requester)

  await chooseMenuItem("Change urgency")
  fireEvent.press(await screen.findByText("Emergency"))
  pressButton("Save")

  expect(await screen.findByText("Changed to an emergency")).toBeOnTheScreen()
})

test("a requester rates the vendor", async () => {
  const scenario = await createJob({ stage: "completed" })
  await openJob(scenario, scenario.requester)

  await chooseMenuItem("Rate the vendor")
  fireEvent.press(await screen.findByLabelText("4 stars"))
  pressButton("Send rating")

  await screen.findByText(/You rated the vendor/)
  const job = await scenario.requester.api.get(`/jobs/${scenario.job.id}`)
  expect(job.rating).toBe(4)
})

test("a failed action shows its reason in the sheet and keeps the text", async () => {
  const scenario = await createJob()
  await openJob(scenario, scenario.approver)
  network.failRequests(/cancellation/, {
    status: 503,
    code: "unavailable",
    message: "Try again shortly.",
  })

  await chooseMenuItem("Cancel job")
  await submitReason("It fixed itself", "Cancel job")

  const sheet = await findSheet("Try again shortly.")
  expect(sheet.getByLabelText("Reason")).toHaveDisplayValue("It fixed itself")
})

test("the call button dials the vendor", async () => {
  const scenario = await createJob({ stage: "assigned" })
  const app = await openJob(scenario, scenario.requester)

  pressButton(`Call ${scenario.vendor.name}`)

  expect(app.device.links.openUrl).toHaveBeenCalledWith("tel:+12125550142")
})

test("a vendor that is taken off an open job stops seeing it", async () => {
  const scenario = await createJob({ stage: "accepted" })
  await openJob(scenario, scenario.vendorUser)

  await scenario.coordinator.api.post(
    `/jobs/${scenario.job.id}/assignment/removal`,
    { reason: "Not responding" }
  )

  expect(await screen.findByText("This job isn't available")).toBeOnTheScreen()
})

test("a listed job shows its summary before its detail has loaded", async () => {
  const { job, approver } = await createJob()
  const releaseRequests = network.holdRequests(`GET /jobs/${job.id}`)
  const app = await renderApp({ account: approver })
  await screen.findAllByText(/^Finding a vendor/)

  app.navigate("JobDetail", { jobId: job.id })

  expect(screen.getByText(job.description)).toBeOnTheScreen()
  releaseRequests()
  await screen.findByText("Timeline")
})
