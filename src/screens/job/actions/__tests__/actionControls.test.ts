import i18n from "locales/i18n"
import {
  getFooterButtons,
  listControls,
  listMenuItems,
} from "../actionControls"
import type { ActionContext } from "../types"

const IDLE = { isPending: false }
const APPROVED = { quotes: [{ status: "approved" }] }
const PENDING = { quotes: [{ status: "pending", total: "500.00" }] }

function buildContext(allowedActions, jobFields = {}, fields = {}) {
  return {
    job: {
      allowedActions,
      currency: "USD",
      quotes: [],
      invoices: [],
      appointments: [],
      ...jobFields,
    },
    tab: "quote",
    t: i18n.getFixedT("en", "job"),
    mutations: {
      acceptAssignment: IDLE,
      confirmSlot: IDLE,
      decideCompletion: IDLE,
      decideQuote: IDLE,
      startVisit: IDLE,
    },
    ...fields,
  } as unknown as ActionContext
}

function listFooterLabels(context) {
  const buttons = getFooterButtons(listControls(context), context.tab)
  return [buttons?.primary?.label, buttons?.secondary?.label].filter(Boolean)
}

describe("the footer of a booked visit", () => {
  function buildVisitContext({
    start = new Date().toISOString(),
    isOnline = true,
    ...jobFields
  }) {
    return buildContext(
      ["start_visit", "send_arrival_estimate"],
      {
        location: { timezone: "America/New_York" },
        appointments: [{ stage: "booked", start, earlyUntil: start }],
        ...jobFields,
      },
      { isOnline }
    )
  }

  test("leads with the estimate, and keeps the start beside it", () => {
    const context = buildVisitContext({})

    expect(listFooterLabels(context)).toEqual(["On my way", "Start visit"])
  })

  test("leads with the start after an estimate", () => {
    const context = buildVisitContext({
      expectedArrivalAt: new Date().toISOString(),
    })

    expect(listFooterLabels(context)).toEqual(["Start visit", "Update arrival"])
  })

  test("has only the start offline", () => {
    const context = buildVisitContext({ isOnline: false })

    expect(listFooterLabels(context)).toEqual(["Start visit"])
  })

  test("has only the start before the day of the visit", () => {
    const context = buildVisitContext({ start: "2099-01-05T12:00:00Z" })

    expect(listFooterLabels(context)).toEqual(["Start visit"])
  })
})

describe("a vendor's footer", () => {
  test("leads with the call-out on an accepted emergency", () => {
    const context = buildContext(
      ["submit_quote", "propose_slots", "send_call_out"],
      {
        acceptedAt: "2026-01-05T12:00:00Z",
        urgency: "emergency",
      }
    )

    expect(listFooterLabels(context)).toEqual(["Send call-out", "Write quote"])
  })

  test("offers slots while a quote is pending", () => {
    const context = buildContext(["submit_quote", "propose_slots"], PENDING)

    expect(listFooterLabels(context)).toEqual(["Offer times"])
  })

  test("is empty while the restaurant selects a slot", () => {
    const context = buildContext(["submit_quote", "propose_slots"], {
      ...APPROVED,
      appointments: [{ stage: "offered" }],
    })

    expect(listFooterLabels(context)).toEqual([])
  })

  test.each(["confirm_completion", "approve_change_order"])(
    "is empty while finished work waits for %s",
    (nextStep) => {
      const context = buildContext(["submit_quote", "propose_slots"], {
        ...APPROVED,
        status: "in_progress",
        workFinishedAt: "2026-01-05T12:00:00Z",
        nextStep,
      })

      expect(listFooterLabels(context)).toEqual([])
    }
  )

  test("offers a booked or an immediate return for unfinished work", () => {
    const context = buildContext(["propose_slots", "start_visit"], {
      ...APPROVED,
      appointments: [{ stage: "finished" }],
    })

    expect(listFooterLabels(context)).toEqual(["Offer times", "Back on site"])
  })
})

describe("a restaurant's footer", () => {
  test.each([
    ["approve_quote", "invoice", "See the quote"],
    ["approve_invoice", "quote", "See the invoice"],
    ["pay_invoice", "quote", "See the invoice"],
  ])("replaces %s with a link on the %s tab", (action, tab, expectedLabel) => {
    const context = buildContext([action], PENDING, { tab })

    expect(listFooterLabels(context)).toEqual([expectedLabel])
  })

  test("shows the open tab's decision out of several", () => {
    const context = buildContext(["approve_quote", "confirm_slot"], PENDING, {
      tab: "schedule",
    })

    expect(listFooterLabels(context)).toEqual(["Confirm visit"])
  })

  test("gives a selected slot priority over confirming the work", () => {
    const context = buildContext(
      ["confirm_completion", "confirm_slot"],
      {},
      {
        tab: "schedule",
        selectedSlot: { id: "slot" },
      }
    )

    expect(listFooterLabels(context)).toEqual(["Confirm visit"])
  })
})

test("the menu omits the call-out until the emergency is accepted", () => {
  const context = buildContext(["accept_assignment", "send_call_out"], {
    acceptedAt: null,
  })

  expect(listMenuItems(listControls(context))).toMatchObject([
    { label: "Accept job" },
  ])
})

test("an action from a newer server has no control", () => {
  expect(listControls(buildContext(["unknown_action"]))).toEqual([])
})
