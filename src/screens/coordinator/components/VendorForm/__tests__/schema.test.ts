import { serviceAreaSchema } from "../schema"

test.each([
  "07030, 10013, 10014,",
  "07030\n10013\r\n10014",
  "07030 10013 10014",
])("%j is parsed as three postcodes", (text) => {
  expect(serviceAreaSchema.parse(text)).toEqual(["07030", "10013", "10014"])
})

test("a space inside a postcode does not split it", () => {
  expect(serviceAreaSchema.parse("SW1A 1AA; E14")).toEqual(["SW1A 1AA", "E14"])
})
