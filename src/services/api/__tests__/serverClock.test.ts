import { convertToServerTime, recordServerTime } from "services/api/serverClock"

const PHONE_TIME = "2027-01-11T12:00:00.000Z"
const PHONE_TIME_MS = Date.parse(PHONE_TIME)

function buildResponse(serverTime) {
  return new Response(null, { headers: { Date: serverTime } })
}

beforeEach(() => jest.useFakeTimers({ now: PHONE_TIME_MS }))

afterEach(() => jest.useRealTimers())

test("a wrong phone clock is converted to the server's", () => {
  recordServerTime(
    buildResponse("Mon, 11 Jan 2027 11:00:00 GMT"),
    PHONE_TIME_MS
  )

  expect(convertToServerTime(PHONE_TIME)).toBe("2027-01-11T11:00:00.000Z")
})

test("a response that a suspended app reads late is no offset", () => {
  const sentAtMs = Date.parse("2027-01-11T10:59:59Z")
  recordServerTime(buildResponse("Mon, 11 Jan 2027 11:00:00 GMT"), sentAtMs)

  expect(convertToServerTime(PHONE_TIME)).toBe(PHONE_TIME)
})

test("a response without a Date header is no offset", () => {
  recordServerTime(new Response(), PHONE_TIME_MS)

  expect(convertToServerTime(PHONE_TIME)).toBe(PHONE_TIME)
})
