import { describeJobStatus } from "utils/jobStatus"

const QUOTED_JOB = {
  status: "quoted",
  nextStep: "approve_quote",
  waitsFor: "approver",
}

test("a quoted job's status prompts the approver to act", () => {
  expect(describeJobStatus(QUOTED_JOB, "approver")).toEqual({
    title: "Quote ready",
    detail: "Waiting for your approval",
    tone: "warning",
  })
})

test.each(["requester", "vendor", "coordinator"])(
  "a quoted job's status shows a %s who it waits for",
  (role) => {
    expect(describeJobStatus(QUOTED_JOB, role)).toMatchObject({
      detail: "Waiting for the restaurant's approver",
      tone: "info",
    })
  }
)

test("a waived job is not described as paid", () => {
  const job = { status: "paid", nextStep: "none", isNoCharge: true }

  expect(describeJobStatus(job, "approver").title).toBe("Closed, no charge")
})
