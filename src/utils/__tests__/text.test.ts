import { normalizeSearchText } from "utils/text"

test.each([
  ["Sal’s", "Sal's"],
  ["Sal´s", "Sals"],
  ["36” range", '36" range'],
  ["«Frío»", "frio"],
  ["walk\u2011in", "walk-in"],
  ["warm—again…", "warm--again..."],
  ["\u200eFryer\u00a02", "Fryer 2"],
])("%s matches %s", (typedText, plainText) => {
  expect(normalizeSearchText(typedText)).toBe(normalizeSearchText(plainText))
})
