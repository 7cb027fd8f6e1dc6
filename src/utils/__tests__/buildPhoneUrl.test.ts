import { buildPhoneUrl } from "../buildPhoneUrl"

test.each([
  ["+1 (212) 555-0100", "tel:+12125550100"],
  ["212-555-0100 x12", "tel:2125550100,,12"],
  ["212-555-0100, ext. 12", "tel:2125550100,,12"],
  ["212-555-0100 (mobile)", "tel:2125550100"],
])("%s is dialed as %s", (phone, expected) => {
  expect(buildPhoneUrl(phone)).toBe(expected)
})
