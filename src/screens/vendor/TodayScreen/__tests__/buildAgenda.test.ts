import { type AgendaVisit, buildAgenda } from "../buildAgenda"

const HOUR_MS = 3_600_000

function parseLocalTime(dayAndTime: string) {
  return new Date(`2027-01-${dayAndTime}:00-05:00`)
}

function buildVisit(dayAndTime: string, fields: Partial<AgendaVisit> = {}) {
  const addHours = (hours: number) =>
    new Date(+parseLocalTime(dayAndTime) + hours * HOUR_MS).toISOString()
  return {
    start: addHours(0),
    end: addHours(3),
    earlyUntil: addHours(-2),
    timezone: "America/New_York",
    startedAt: null,
    finishedAt: null,
    expectedArrivalAt: null,
    ...fields,
  } as AgendaVisit
}

const NOW = parseLocalTime("12T09:00")

test.each([
  ["11T13:00", "overdue"],
  ["12T21:00", "laterToday"],
  ["13T00:00", "tomorrow"],
  ["19T08:00", "comingWeek"],
  ["20T08:00", "later"],
] as const)("lists a visit on %s under %s", (dayAndTime, section) => {
  const visit = buildVisit(dayAndTime)

  const agenda = buildAgenda([buildVisit("12T10:00"), visit], NOW)

  expect(agenda[section]).toEqual([visit])
})

test("drops a finished visit at midnight", () => {
  const finishedAt = parseLocalTime("11T23:59").toISOString()

  const agenda = buildAgenda([buildVisit("11T21:00", { finishedAt })], NOW)

  expect(agenda.doneToday).toEqual([])
})

describe("the next visit", () => {
  test("is a started one, even from an earlier day", () => {
    const startedAt = parseLocalTime("11T13:00").toISOString()
    const visits = [
      buildVisit("11T13:00", { startedAt }),
      buildVisit("12T10:00"),
    ]

    expect(buildAgenda(visits, NOW).nextVisit).toBe(visits[0])
  })

  test("is the one that the technician is traveling to", () => {
    const expectedArrivalAt = parseLocalTime("12T09:30").toISOString()
    const visits = [
      buildVisit("12T08:00"),
      buildVisit("12T10:00", { expectedArrivalAt }),
    ]

    expect(buildAgenda(visits, NOW).nextVisit).toBe(visits[1])
  })

  test("is today's rather than one that was missed yesterday", () => {
    const expectedArrivalAt = parseLocalTime("11T13:30").toISOString()
    const visits = [
      buildVisit("11T13:00", { expectedArrivalAt }),
      buildVisit("12T10:00"),
    ]

    expect(buildAgenda(visits, NOW).nextVisit).toBe(visits[1])
  })

  test("is an overdue one on a day without visits", () => {
    const visits = [buildVisit("11T13:00"), buildVisit("13T10:00")]

    expect(buildAgenda(visits, NOW).nextVisit).toBe(visits[0])
  })

  test("can start shortly after midnight", () => {
    const visit = buildVisit("13T00:30")

    const agenda = buildAgenda([visit], parseLocalTime("12T23:30"))

    expect(agenda.nextVisit).toBe(visit)
  })
})
