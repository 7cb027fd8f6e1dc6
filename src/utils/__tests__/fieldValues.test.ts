import { isSameValue, mergeLists } from "../fieldValues"

test("a photo with a new signed URL is the same value", () => {
  expect(isSameValue([{ id: "1", url: "a" }], [{ id: "1", url: "b" }])).toBe(
    true
  )
})

test("a merge keeps the additions and removals of both lists", () => {
  const mergedList = mergeLists({
    base: ["a", "b", "c"],
    edited: ["b", "c", "d", "f"],
    latest: ["a", "c", "e", "f"],
  })

  expect(mergedList).toEqual(["c", "e", "f", "d"])
})
