import vectors from "../../../../../../server/apps/jobs/tests/money_vectors.json"
import { convertToLineValues } from "../pricedDocumentForm"
import { calculateLineAmount, calculateTotals } from "../pricedDocumentTotals"

test.each(vectors)(
  "matches the server: $name",
  ({ lines, taxRate, isLabourTaxed = true, subtotal, tax, total }) => {
    const typedLines = lines.map((line) =>
      convertToLineValues({ kind: "parts", ...line })
    )

    expect(
      typedLines.map((line) => calculateLineAmount(line).toFixed(2))
    ).toEqual(lines.map((line) => line.amount))
    expect(calculateTotals(typedLines, { taxRate, isLabourTaxed })).toEqual({
      subtotal,
      taxRate,
      isLabourTaxed,
      tax,
      total,
    })
  }
)

test.each([
  { qty: "1,5", unitPrice: "95,50", expected: "143.25" },
  { qty: "1", unitPrice: "1,250", expected: "1250.00" },
  { qty: "2", unitPrice: "", expected: "0.00" },
])("$qty × $unitPrice as typed is $expected", ({ expected, ...line }) => {
  expect(calculateLineAmount(line).toFixed(2)).toBe(expected)
})
