import { addCard } from "../api/cards"
import { NO_GATEWAY_ERROR } from "../api/gateway"
import { createJob } from "../api/jobs"
import { recordPayment, sendPaymentNotice } from "../api/paymentNotices"
import { test } from "../browser/fixtures"
import { fillFields, pressButton, pressTab } from "./interactions"

const ANY_AMOUNT = { amount: "" }

async function createPayableJob() {
  const scenario = await createJob({ stage: "invoice_approved" })
  const params = { jobId: scenario.job.id }
  return { scenario, jobRoute: { route: "JobDetail", params } as const }
}

test("sending a payment notice", async ({ app, page }) => {
  const { scenario, jobRoute } = await createPayableJob()
  await addCard(scenario.approver)
  await app.open({ account: scenario.approver, ...jobRoute })
  await pressButton(page, "job:actions.pay", ANY_AMOUNT)
  await app.capture("card")

  await pressTab(page, "paymentNotices:methods.manual")
  await app.capture("form")

  await fillFields(page, { "paymentNotices:form.reference": "4512" })
  await pressButton(page, "paymentNotices:form.submit", ANY_AMOUNT)
  await app.capture("sent")

  await pressButton(page, "common:actions.done")
  await app.capture("payer")

  await pressButton(page, "common:actions.more")
  await pressButton(page, "job:menu.withdraw_payment_notice")
  await app.capture("withdrawal")
})

test("paying without a gateway", async ({ app, page }) => {
  const { scenario, jobRoute } = await createPayableJob()
  await app.network.failRequests("GET /cards", NO_GATEWAY_ERROR)
  await app.open({ account: scenario.approver, ...jobRoute })
  await pressButton(page, "job:actions.pay", ANY_AMOUNT)
  await pressButton(page, "paymentNotices:form.submit", ANY_AMOUNT)
  await app.capture("no-gateway-invalid")

  await app.network.goOffline()
  await app.capture("no-gateway-offline")
})

test("confirming a payment notice", async ({ app, page }) => {
  const { scenario, jobRoute } = await createPayableJob()
  await sendPaymentNotice(scenario)
  await app.open({ account: scenario.vendorUser, ...jobRoute })
  await app.capture("vendor")

  await pressButton(page, "job:actions.received")
  await app.capture("received")

  await app.open({ account: scenario.vendorUser, ...jobRoute })
  await pressButton(page, "job:actions.notReceived")
  await app.capture("not-received")
})

test("reversing a payment", async ({ app, page }) => {
  const { scenario, jobRoute } = await createPayableJob()
  await recordPayment(scenario)
  await app.open({ account: scenario.coordinator, ...jobRoute })
  await pressButton(page, "common:actions.more")
  await pressButton(page, "job:menu.reverse_payment")
  await app.capture("reversal")
})
