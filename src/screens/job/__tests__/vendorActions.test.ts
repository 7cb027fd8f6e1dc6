import { getFooterActions } from "../vendorActions"

function buildJob(allowedActions, fields = {}) {
  return {
    allowedActions,
    quotes: [],
    invoices: [],
    appointments: [],
    ...fields,
  }
}

const APPROVED = { quotes: [{ status: "approved" }] }

test("an accepted emergency leads with the call-out", () => {
  const job = buildJob(["submit_quote", "propose_slots"], {
    canSendCallOut: true,
  })

  expect(getFooterActions(job)).toEqual(["sendCallOut", "writeQuote"])
})

test("times can be offered while a quote is pending", () => {
  const job = buildJob(["submit_quote", "propose_slots"], {
    quotes: [{ status: "pending" }],
  })

  expect(getFooterActions(job)).toEqual(["offerSlots"])
})

test("the footer is empty while the restaurant picks a time", () => {
  const job = buildJob(["submit_quote", "propose_slots"], {
    ...APPROVED,
    appointments: [{ stage: "offered" }],
  })

  expect(getFooterActions(job)).toEqual([])
})

test("the footer is empty while the restaurant checks the work", () => {
  const job = buildJob(["submit_quote", "propose_slots"], {
    ...APPROVED,
    nextStep: "confirm_completion",
  })

  expect(getFooterActions(job)).toEqual([])
})

test("unfinished work offers a booked or an immediate return", () => {
  const job = buildJob(["propose_slots", "start_visit"], {
    ...APPROVED,
    appointments: [{ stage: "finished" }],
  })

  expect(getFooterActions(job)).toEqual(["offerSlots", "startReturn"])
})
