import { chooseTimeZone } from "utils/regions"

const CANADA = {
  timezones: [{ code: "America/Vancouver" }, { code: "America/Toronto" }],
  defaultTimezone: "America/Toronto",
}

test("a zone of the country is kept", () => {
  expect(chooseTimeZone(CANADA, ["Europe/Madrid", "America/Vancouver"])).toBe(
    "America/Vancouver"
  )
})

test("a foreign zone becomes the country's default", () => {
  expect(chooseTimeZone(CANADA, ["Europe/Madrid"])).toBe("America/Toronto")
})
