import { getInitialChoices } from "../slotChoices"

function buildWindow(year) {
  return { start: `${year}-01-11T14:00:00Z`, end: `${year}-01-11T17:00:00Z` }
}

function listSelectedYears(preferredYears, appointments = []) {
  return getInitialChoices({
    preferredWindows: preferredYears.map(buildWindow),
    appointments,
  })
    .filter((choice) => choice.isSelected)
    .map((choice) => new Date(choice.start).getUTCFullYear())
}

test("the preferred windows that lie ahead start selected", () => {
  expect(listSelectedYears([2001, 2101, 2102])).toEqual([2101, 2102])
})

test("at most 5 windows start selected", () => {
  expect(listSelectedYears([2101, 2102, 2103, 2104, 2105, 2106])).toHaveLength(
    5
  )
})

test("a window that was already turned down starts unselected", () => {
  expect(
    listSelectedYears(
      [2101, 2102],
      [{ ...buildWindow(2101), stage: "dropped" }]
    )
  ).toEqual([2102])
})

test("a standing offer is the starting point", () => {
  expect(
    listSelectedYears([2101], [{ ...buildWindow(2103), stage: "offered" }])
  ).toEqual([2103])
})
