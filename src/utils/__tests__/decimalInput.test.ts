import { getNumberFormatSettings } from "react-native-localize"
import { formatDecimalInput, parseDecimal } from "utils/decimalInput"

jest.mock("react-native-localize", () => ({
  getNumberFormatSettings: jest.fn(),
}))

describe.each([".", ","])(
  "with %s as the device's decimal separator",
  (decimalSeparator) => {
    beforeEach(() => {
      getNumberFormatSettings.mockReturnValue({ decimalSeparator })
    })

    test.each([
      ["1,5", "1.5"],
      ["95,50", "95.5"],
      ["95.50", "95.5"],
      ["$1,250.00", "1250"],
      ["1.250,00 €", "1250"],
      ["1 250,5", "1250.5"],
      ["1,250,000", "1250000"],
      [" 300 ", "300"],
      [".5", "0.5"],
      ["12.", "12"],
    ])("%j is parsed as %s", (text, expected) => {
      expect(parseDecimal(text).value.toString()).toBe(expected)
    })

    test.each(["", ".", "abc", "-5", "1e3", "1,2,3", "12,34.5", "1 5", "2k"])(
      "%j is invalid",
      (text) => {
        expect(parseDecimal(text)).toEqual({ error: "invalid" })
      }
    )

    test("extra decimals are rejected instead of rounded", () => {
      expect(parseDecimal("0.125")).toEqual({ error: "tooManyDecimals" })
    })

    test("a formatted value is parsed back unchanged", () => {
      const text = formatDecimalInput("8.875")

      expect(parseDecimal(text, 3).value.toString()).toBe("8.875")
    })
  }
)

test("1,250 is one thousand two hundred and fifty on a US device", () => {
  getNumberFormatSettings.mockReturnValue({ decimalSeparator: "." })

  expect(parseDecimal("1,250").value.toFixed(2)).toBe("1250.00")
})

test("1,250 is an ambiguous price on a device with a decimal comma", () => {
  getNumberFormatSettings.mockReturnValue({ decimalSeparator: "," })

  expect(parseDecimal("1,250")).toEqual({ error: "ambiguous" })
})
