import { fireEvent, screen } from "@testing-library/react-native"
import { createJob } from "test/api/jobs"
import { fillFields, pressLabel, pressText } from "test/interactions"
import {
  chooseMenuItem,
  findSheet,
  openJob,
  submitReason,
} from "test/jobDetailSteps"
import { fetchJob } from "test/vendorSteps"

/** Presses Approve on an invoice of 600 against a quote of 500. */
async function openFlaggedApproval() {
  const scenario = await createJob({
    stage: "invoiced",
    invoiceTotal: "600.00",
  })
  await openJob(scenario, scenario.approver)
  await pressLabel("Approve $600.00")
  return findSheet("Approve this invoice?")
}

test("acceptance check 7: a flagged invoice cannot be approved without a note", async () => {
  const sheet = await openFlaggedApproval()

  fireEvent.changeText(sheet.getByLabelText("Note (required)"), "   ")

  expect(
    sheet.getByText("$100.00 (20%) over the approved quote")
  ).toBeOnTheScreen()
  expect(sheet.getByLabelText("Approve $600.00")).toBeDisabled()
})

test("acceptance check 7: a flagged invoice is approved with a note", async () => {
  const sheet = await openFlaggedApproval()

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

  await pressLabel("Dispute")
  await submitReason("The part is under warranty", "Dispute invoice")

  expect(await screen.findByText("Invoice disputed")).toBeOnTheScreen()
})

test("a coordinator records a payment with its reference", async () => {
  const scenario = await createJob({ stage: "invoice_approved" })
  await openJob(scenario, scenario.coordinator)

  await pressText("Record a payment")
  await fillFields({ "Check number or transfer reference": "ACH 7731" })
  await pressText("Mark as paid")

  await screen.findByText("Paid in full")
  expect((await fetchJob(scenario)).invoices[0].paymentRef).toBe("ACH 7731")
})

test.each(["requester", "vendorUser"])(
  "the %s shares the invoice as a PDF",
  async (accountName) => {
    const scenario = await createJob({ stage: "invoiced" })
    const { device } = await openJob(scenario, scenario[accountName])

    await pressText("Share PDF")

    const file = await device.waitForSharedFile()
    expect(file.name).toBe(`invoice-${scenario.job.jobNumber}.pdf`)
    expect(await file.content.text()).toMatch(/^%PDF/)
  }
)

test("a coordinator closes a disputed job with no charge", async () => {
  const scenario = await createJob({ stage: "disputed" })
  await openJob(scenario, scenario.coordinator)

  await chooseMenuItem("Close with no charge")
  await submitReason("Warranty work", "Close with no charge")

  expect(await screen.findByText("Not charged")).toBeOnTheScreen()
})
