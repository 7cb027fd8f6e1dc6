import { previewAuditFindings } from "../auditPreview"

const BASIS = {
  rates: { currency: "USD" },
  visitTotals: { visitCount: 1, onSiteMinutes: 170, billableMinutes: 180 },
  declinedTotals: ["540.00"],
}

test.each([
  [{ kind: "labour", qty: "3" }, "330.00", []],
  [
    { kind: "labour", qty: "3,5" },
    "385.00",
    ["3.5 h billed, 2 h 50 min on site"],
  ],
  [{ kind: "trip", qty: "2" }, "150.00", ["2 trip fees for 1 visit"]],
  [
    { kind: "parts", qty: "1" },
    "540.00",
    ["The price of $540.00 was already declined"],
  ],
])("%j with a total of %s is previewed as %j", (line, total, expected) => {
  expect(previewAuditFindings({ lines: [line], total }, BASIS)).toEqual(
    expected
  )
})
