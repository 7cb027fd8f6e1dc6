import { screen, waitFor, within } from "@testing-library/react-native"
import en from "locales/en"
import { addCard } from "test/api/cards"
import { buildLines, createJob } from "test/api/jobs"
import { createVendor } from "test/api/vendors"
import { pressLabel, pressText, pressWhenEnabled } from "test/interactions"
import { openJob, postAsVendor } from "test/jobDetailSteps"
import { renderApp } from "test/renderApp"

jest.unmock("hooks/usePressDelay")

test("the sheet's Pay is disabled when it covers the job's Pay, and then pays", async () => {
  const scenario = await createJob({ stage: "invoice_approved" })
  await addCard(scenario.approver)
  await openJob(scenario, scenario.approver)

  await pressText("Pay $500.00")

  const sheet = within(await screen.findByTestId("sheet"))
  expect(await sheet.findByLabelText("Pay $500.00")).toBeDisabled()
  await pressText("Pay $500.00")
  expect(await screen.findByText("$500.00 paid")).toBeOnTheScreen()
})

test("confirming the work is disabled when it replaces a change order's Approve", async () => {
  const scenario = await createJob({ stage: "work_finished" })
  await postAsVendor(scenario, "quote", { lines: buildLines("580.00") })
  await openJob(scenario, scenario.approver)

  await pressLabel("Approve $580.00")

  expect(
    await screen.findByLabelText(en.job.actions.confirmWork)
  ).toBeDisabled()
})

test("the next card's Accept job is disabled when it replaces the accepted card", async () => {
  const vendor = await createVendor()
  await createJob({ stage: "assigned", vendor })
  await createJob({ stage: "assigned", vendor })
  await renderApp({ account: vendor.vendorUser })

  await pressWhenEnabled(() => screen.getAllByLabelText("Accept job")[0]!)

  expect(await screen.findByLabelText("Accept job")).toBeDisabled()
})

test("Approve is disabled when a revision changes its amount", async () => {
  const scenario = await createJob({ stage: "quoted", quoteTotal: "544.38" })
  await openJob(scenario, scenario.approver)
  await waitFor(() =>
    expect(screen.getByLabelText("Approve $544.38")).toBeEnabled()
  )

  await postAsVendor(scenario, "quote", { lines: buildLines("5443.75") })

  expect(await screen.findByLabelText("Approve $5,443.75")).toBeDisabled()
})

test("a job's tabs stay mounted into and out of Messages", async () => {
  const scenario = await createJob()
  await openJob(scenario, scenario.approver)
  const quoteTab = screen.getByRole("tab", { name: "Quote" })

  await pressLabel("Messages")
  await screen.findByLabelText("Send message")
  await pressLabel("Quote")
  await screen.findByText("No quote yet")

  expect(screen.getByRole("tab", { name: "Quote" }) === quoteTab).toBe(true)
})
