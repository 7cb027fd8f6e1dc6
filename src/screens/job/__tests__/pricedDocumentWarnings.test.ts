import {
  describeLineChange,
  listAuditFindings,
  listRateWarnings,
} from "../pricedDocumentWarnings"

const CLEAN_AUDIT = {
  billedHours: "4.00",
  onSiteMinutes: 170,
  isOverTimeOnSite: false,
  isTimeEdited: false,
  isReportedLate: false,
  tripCount: "2.00",
  visitCount: 1,
  hasExtraTrips: false,
  aboveRateCardAmount: "0.00",
}

test.each([
  [{}, []],
  [{ isOverTimeOnSite: true }, ["4 h billed, 2 h 50 min on site"]],
  [
    { isReportedLate: true },
    ["The vendor sent the visit's times over 15 minutes late"],
  ],
  [{ hasExtraTrips: true }, ["2 trip fees for 1 visit"]],
  [
    { aboveRateCardAmount: "45.00" },
    ["Rates above the agreed ones add $45.00"],
  ],
])("an audit with %j is described as %j", (fields, expected) => {
  const findings = listAuditFindings(
    { audit: { ...CLEAN_AUDIT, ...fields } },
    "USD"
  )

  expect(findings.map(({ text }) => text)).toEqual(expected)
})

test("a declined price is a finding", () => {
  const invoice = { audit: CLEAN_AUDIT, declinedTotal: "540.00" }

  expect(listAuditFindings(invoice, "USD")).toMatchObject([
    { text: "The price of $540.00 was already declined" },
  ])
})

test("labour above the rate card names the excess per hour", () => {
  const line = {
    kind: "labour",
    unitPrice: "125.00",
    agreedRate: "110.00",
    isAboveRateCard: true,
  }

  expect(listRateWarnings(line, "USD")).toEqual([
    "$15.00/h above the agreed rate",
  ])
})

test("a changed line names only what differs", () => {
  const change = {
    kind: "labour",
    quoted: { qty: "3.00", unitPrice: "125.00" },
    current: { qty: "4.00", unitPrice: "125.00" },
  }

  expect(describeLineChange(change, "USD")).toBe("3 h quoted, now 4 h")
})
