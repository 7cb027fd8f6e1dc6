import { getCountry } from "react-native-localize"
import { applyLanguage, getLocale } from "../i18n"

test("Latin American Spanish does not fall back to the formats of Spain", () => {
  applyLanguage("es")
  getCountry.mockReturnValueOnce("UN")

  expect(getLocale()).toBe("es-419")
})
