import { isQueryAffected } from "services/api/changeScope"

const SCOPE = {
  locationId: "downtown",
  equipmentId: "fryer",
  nextSteps: ["approve_quote", "submit_quote"],
}

test.each([
  ["/jobs/{jobId}", { jobId: "changed" }, [], true],
  ["/jobs/{jobId}", { jobId: "other" }, [], false],
  ["/home", {}, [], true],
  ["/home", { locationId: "downtown" }, [], true],
  ["/home", { locationId: "airport" }, [], false],
  ["/home", { locationId: "airport" }, ["emergencies"], true],
  ["/jobs", { nextStep: ["submit_quote"] }, [], true],
  ["/jobs", { nextStep: ["assign_vendor"] }, [], false],
  ["/jobs", { segment: "past" }, [], false],
  ["/jobs", { segment: "past" }, ["invoices"], true],
  ["/dispatch-summary", {}, ["dispatch"], false],
  ["/dispatch-summary", {}, ["dispatch_summary"], true],
  ["/receivables", {}, ["visits"], false],
  ["/receivables", {}, ["invoices"], true],
  ["/equipment/warnings", {}, [], false],
  ["/jobs/{jobId}/equipment", { jobId: "other" }, ["equipment"], true],
  ["/jobs/{jobId}/equipment", { equipmentId: "oven" }, ["equipment"], false],
])(
  "%s with %j and topics %j is affected: %s",
  (path, query, topics, expected) => {
    const queryKey = ["get", path, { params: { query } }]
    const event = { jobId: "changed", scope: { ...SCOPE, topics } }

    expect(isQueryAffected(queryKey, event)).toBe(expected)
  }
)

test("an event without a scope affects every topic", () => {
  const event = { jobId: "changed", scope: null }

  expect(isQueryAffected(["get", "/receivables"], event)).toBe(true)
})
