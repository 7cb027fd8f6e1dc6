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

test("the error for a range of postcodes names it", () => {
  const { error } = serviceAreaSchema.safeParse("07030, 10001-10010")

  expect(error?.issues[0]?.message).toMatch(/^“10001-10010” isn't a postcode/)
})
