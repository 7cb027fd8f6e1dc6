import { addSuggestions, getInitialChoices } from "../slotChoices"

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

afterEach(() => jest.useRealTimers())

test("future preferred windows are initially selected", () => {
  expect(listSelectedYears([2001, 2101, 2102])).toEqual([2101, 2102])
})

test("at most 5 windows start selected", () => {
  expect(listSelectedYears([2101, 2102, 2103, 2104, 2105, 2106])).toHaveLength(
    5
  )
})

test("a previously declined window is initially unselected", () => {
  expect(
    listSelectedYears(
      [2101, 2102],
      [{ ...buildWindow(2101), stage: "dropped" }]
    )
  ).toEqual([2102])
})

test("the currently offered slots are the initial choices", () => {
  expect(
    listSelectedYears([2101], [{ ...buildWindow(2103), stage: "offered" }])
  ).toEqual([2103])
})

test("a preferred window that is under way is offered from now", () => {
  jest.useFakeTimers({ now: new Date("2027-01-11T16:02:00Z") })

  const choices = getInitialChoices({
    preferredWindows: [buildWindow(2027)],
    appointments: [],
  })

  expect(choices).toMatchObject([{ start: "2027-01-11T16:00:00.000Z" }])
})

describe("suggestions", () => {
  const job = { appointments: [], location: { timezone: "America/New_York" } }

  test("are the next four off-peak windows at the location", () => {
    jest.useFakeTimers({ now: new Date("2027-01-11T10:00:00-05:00") })

    const choices = addSuggestions([], job)

    expect(choices.map((choice) => choice.start)).toEqual([
      "2027-01-11T20:00:00.000Z",
      "2027-01-12T12:00:00.000Z",
      "2027-01-12T20:00:00.000Z",
      "2027-01-13T12:00:00.000Z",
    ])
  })

  test("start within a quarter hour for an emergency", () => {
    jest.useFakeTimers({ now: new Date("2027-01-11T23:05:00-05:00") })

    const [choice] = addSuggestions([], { ...job, urgency: "emergency" })

    expect(choice.start).toBe("2027-01-12T04:15:00.000Z")
  })

  test("skip a window that was already offered", () => {
    const [offeredWindow] = addSuggestions([], job)

    const choices = addSuggestions([], {
      ...job,
      appointments: [offeredWindow],
    })

    expect(choices).not.toContainEqual(offeredWindow)
  })

  test("are omitted when a window is already selected", () => {
    const choices = [
      { ...buildWindow(2101), isPreferred: true, isSelected: true },
    ]

    expect(addSuggestions(choices, job)).toEqual(choices)
  })
})
