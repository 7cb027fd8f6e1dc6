import { listOpenWindows } from "utils/timeWindows"

const NEW_YORK = "America/New_York"

test("windows that have ended in the location's time zone are omitted", () => {
  const ninePm = new Date("2027-01-09T02:00Z")

  const windows = listOpenWindows("2027-01-08", NEW_YORK, ninePm)

  expect(windows.map(({ start }) => start)).toEqual([
    "2027-01-09T02:00:00.000Z",
    "2027-01-09T04:00:00.000Z",
  ])
})

test("the overnight window ends on the next day", () => {
  const windows = listOpenWindows("2027-01-31", "UTC", new Date(0))

  expect(windows.at(-1)).toEqual({
    start: "2027-01-31T23:00:00.000Z",
    end: "2027-02-01T02:00:00.000Z",
  })
})

test("a window keeps its local hours across a daylight-saving change", () => {
  const [oneToFourAm] = listOpenWindows("2027-03-14", NEW_YORK, new Date(0))

  expect(oneToFourAm).toEqual({
    start: "2027-03-14T06:00:00.000Z",
    end: "2027-03-14T08:00:00.000Z",
  })
})
