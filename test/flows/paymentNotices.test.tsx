import { screen } from "@testing-library/react-native"
import { NO_GATEWAY_ERROR } from "test/api/gateway"
import { createJob } from "test/api/jobs"
import { recordPayment, sendPaymentNotice } from "test/api/paymentNotices"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { chooseMenuItem, openJob, submitReason } from "test/jobDetailSteps"
import { network } from "test/network"
import { fetchJob } from "test/vendorSteps"

const NOTICE_REQUEST = /^POST \/jobs\/.+\/payment\/notice$/
const SUBMIT_LABEL = "I sent $500.00"
const SENT_TITLE = "$500.00 marked as sent"

function createPayableJob() {
  return createJob({ stage: "invoice_approved" })
}

async function openJobWithNotice(accountName) {
  const scenario = await createPayableJob()
  await sendPaymentNotice(scenario)
  await openJob(scenario, scenario[accountName])
  return scenario
}

async function submitNotice() {
  await fillFields({ "Check number or transfer reference": "ACH 7731" })
  await pressText(SUBMIT_LABEL)
  await screen.findByText(SENT_TITLE)
}

async function fetchInvoice(scenario) {
  return (await fetchJob(scenario)).invoices[0]
}

describe("a payer", () => {
  test("chooses a transfer instead of a card", async () => {
    const scenario = await createPayableJob()
    await openJob(scenario, scenario.approver)

    await pressLabel("Pay $500.00")
    await pressText("Check or transfer")
    await submitNotice()

    const { paymentNotice } = await fetchInvoice(scenario)
    expect(paymentNotice.reference).toBe("ACH 7731")
  })

  test("gets the reference form at once without a gateway", async () => {
    const scenario = await createPayableJob()
    network.failRequests("GET /cards", NO_GATEWAY_ERROR)
    await openJob(scenario, scenario.approver)

    await pressLabel("Pay $500.00")
    await submitNotice()

    expect((await fetchInvoice(scenario)).paymentNotice).not.toBeNull()
  })

  test("cannot send a notice without a reference", async () => {
    const scenario = await createPayableJob()
    await openJob(scenario, scenario.approver)
    await chooseMenuItem("Pay by check or transfer")

    await pressText(SUBMIT_LABEL)
    await screen.findByRole("alert")

    expect(network.countRequests(NOTICE_REQUEST)).toBe(0)
  })

  test("sees a teammate's notice replace the open pay sheet", async () => {
    const scenario = await createPayableJob()
    await openJob(scenario, scenario.approver)
    await pressLabel("Pay $500.00")

    await sendPaymentNotice(scenario)

    expect(await screen.findByText(SENT_TITLE)).toBeOnTheScreen()
  })

  test("sees that the job waits for the vendor", async () => {
    const { vendor } = await openJobWithNotice("approver")

    expect(
      screen.getByText(`Waiting for ${vendor.name} to confirm it arrived`)
    ).toBeOnTheScreen()
  })

  test("can pay again after withdrawing the notice", async () => {
    await openJobWithNotice("approver")

    await chooseMenuItem("Mark as not sent")
    await submitReason("Wrong invoice", "Tell the vendor")

    expect(await screen.findByText("Pay $500.00")).toBeOnTheScreen()
  })
})

describe("a vendor", () => {
  test("sees the reference on the Invoice tab", async () => {
    await openJobWithNotice("vendorUser")

    expect(screen.getByText(/^Check 4512 sent /)).toBeOnTheScreen()
  })

  test("confirms a notice without typing its reference", async () => {
    const scenario = await openJobWithNotice("vendorUser")

    await pressLabel("Received")
    await pressText("I received $500.00")
    await screen.findByText("Payment recorded.")

    expect((await fetchInvoice(scenario)).paymentRef).toBe("Check 4512")
  })

  test("reports a payment that has not arrived", async () => {
    const scenario = await openJobWithNotice("vendorUser")

    await pressLabel("Not received")
    await submitReason("Nothing in three weeks", "Tell the restaurant")
    await screen.findByText("We told the restaurant.")

    expect((await fetchInvoice(scenario)).paymentNotice).toBeNull()
  })
})

describe("a coordinator", () => {
  test("reverses a recorded payment", async () => {
    const scenario = await createPayableJob()
    await recordPayment(scenario)
    await openJob(scenario, scenario.coordinator)

    await chooseMenuItem("Reverse the payment")
    await submitReason("It was for another job", "Reverse payment")
    await screen.findByText("Payment reversed. We told both sides.")

    expect((await fetchJob(scenario)).status).toBe("invoice_approved")
  })
})
