import { getPrimaryAction } from "../getPrimaryAction"

test("the only decision is offered on every tab", () => {
  const action = getPrimaryAction(["cancel_job", "approve_quote"], {
    tab: "invoice",
    hasSelectedSlot: false,
  })

  expect(action).toBe("approve_quote")
})

test("the open tab chooses between a change order and a slot", () => {
  const action = getPrimaryAction(["approve_quote", "confirm_slot"], {
    tab: "schedule",
    hasSelectedSlot: false,
  })

  expect(action).toBe("confirm_slot")
})

test("selecting a slot takes priority over confirming the work", () => {
  const action = getPrimaryAction(["confirm_completion", "confirm_slot"], {
    tab: "schedule",
    hasSelectedSlot: true,
  })

  expect(action).toBe("confirm_slot")
})
