import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { buildLines, createJob } from "test/api/jobs"
import { createRestaurant } from "test/api/restaurants"
import { pressLabel } from "test/interactions"
import { openJob, postAsVendor, submitReason } from "test/jobDetailSteps"
import { network } from "test/network"

test("acceptance check 4: a quote within the approval limit is approved automatically", async () => {
  const restaurant = await createRestaurant({ approvalLimit: "300" })
  const scenario = await createJob({ restaurant, stage: "accepted" })

  const job = await postAsVendor(scenario, "quote", {
    lines: buildLines("250.00"),
  })
  await openJob(scenario, scenario.approver)

  expect(screen.getByText("Approved automatically")).toBeOnTheScreen()
  expect(job.status).toBe("quote_approved")
})

test("acceptance check 5: a requester sees a quote over the limit without an Approve button", async () => {
  const restaurant = await createRestaurant({ approvalLimit: "300" })
  const scenario = await createJob({
    restaurant,
    stage: "quoted",
    quoteTotal: "900.00",
  })

  await openJob(scenario, scenario.requester)

  expect(
    await screen.findByText("Waiting for Maya Chen to approve")
  ).toBeOnTheScreen()
  expect(screen.getByText("1 × $900.00")).toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: /^Approve/ })).toBeNull()
})

test("acceptance check 5: an approver's approval advances the job and notifies the vendor", async () => {
  const scenario = await createJob({ stage: "quoted", quoteTotal: "900.00" })
  await openJob(scenario, scenario.approver)

  await pressLabel("Approve $900.00")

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

  const approveButton = screen.getByLabelText("Approve $500.00")
  fireEvent.press(approveButton)
  fireEvent.press(approveButton)

  await screen.findByText("Arranging a visit")
  expect(network.countRequests(/quote\/decision/)).toBe(1)
})

test("acceptance check 6: declining a quote returns the job to the vendor with the reason", async () => {
  const scenario = await createJob({ stage: "quoted" })
  await openJob(scenario, scenario.approver)

  await pressLabel("Decline")
  await submitReason("Too expensive", "Decline quote")

  expect(await screen.findByText("Quote on its way")).toBeOnTheScreen()
  expect(
    await scenario.vendorUser.api.get(`/jobs/${scenario.job.id}`)
  ).toMatchObject({
    status: "assigned",
    quotes: [{ status: "declined", declineReason: "Too expensive" }],
  })
})

test("acceptance check 6: a new quote supersedes the declined one, which stays in the history", async () => {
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

  expect(quotes.map(({ status }) => status)).toEqual(["pending", "superseded"])
  expect(screen.getByLabelText("Approve $420.00")).toBeOnTheScreen()
  expect(screen.getByText("Too expensive")).toBeOnTheScreen()
})

test("a decision on a replaced quote is rejected and shows the new quote", async () => {
  const scenario = await createJob({ stage: "quoted" })
  await openJob(scenario, scenario.approver)
  await pressLabel("Decline")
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
