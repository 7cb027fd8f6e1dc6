import {
  formatCompactMoney,
  formatMoney,
  formatMoneyDifference,
  formatNumber,
  formatShortMoney,
  formatTaxRate,
} from "utils/numberFormat"

test("money has grouping and two decimals", () => {
  expect(formatMoney("1101.8", "USD")).toBe("$1,101.80")
})

test.each([
  ["110.00", "$110"],
  ["110.50", "$110.50"],
])("the short form of %s is %s", (amount, expected) => {
  expect(formatShortMoney(amount, "USD")).toBe(expected)
})

test.each([
  ["125.00", "+$125.00"],
  ["-45.00", "-$45.00"],
  ["0.00", "$0.00"],
])("a difference of %s is %s", (amount, expected) => {
  expect(formatMoneyDifference(amount, "USD")).toBe(expected)
})

test.each([
  ["480.20", "$480"],
  ["2640.00", "$2.6k"],
  ["3000.00", "$3k"],
  ["1250000.00", "$1.3M"],
  ["1999999999.98", "$2B"],
])("the compact form of %s is %s", (amount, expected) => {
  expect(formatCompactMoney(amount, "USD")).toBe(expected)
})

test("a negative amount that rounds to zero has no sign", () => {
  expect(formatMoney("-0.001", "USD")).toBe("$0.00")
})

test("a quantity has no trailing zeros", () => {
  expect(formatNumber("1.50")).toBe("1.5")
})

test("a tax rate keeps three decimals of its percentage", () => {
  expect(formatTaxRate("0.08875")).toBe("8.875%")
})
