import { act, renderHook } from "@testing-library/react-native"
import { useArrivalEstimate } from "hooks/useArrivalEstimate"

// 11:20 PM on January 9 in New York.
const EXPECTED_ARRIVAL_AT = "2027-01-10T04:20:00Z"

function renderEstimate(now) {
  jest.useFakeTimers({ now: new Date(now) })
  return renderHook(() =>
    useArrivalEstimate(EXPECTED_ARRIVAL_AT, "America/New_York")
  ).result
}

afterEach(() => jest.useRealTimers())

test("a future estimate is ahead, in the location's time", () => {
  const result = renderEstimate("2027-01-10T04:00Z")

  expect(result.current.detail).toBe("Arrives about 11:20 PM")
})

test("a passed estimate is late on the first render", () => {
  const result = renderEstimate("2027-01-10T04:21Z")

  expect(result.current.detail).toBe("Was expected at 11:20 PM")
})

test("an estimate from an earlier day names its date", () => {
  const result = renderEstimate("2027-01-10T14:00Z")

  expect(result.current.detail).toBe("Was expected Jan 9 at 11:20 PM")
})

test("an estimate becomes late when its time passes", () => {
  const result = renderEstimate("2027-01-10T04:19:55Z")

  act(() => jest.advanceTimersByTime(6000))

  expect(result.current.title).toBe("Running late")
})

test("an estimate becomes late after the phone slept past it", () => {
  const result = renderEstimate("2027-01-10T04:00Z")

  jest.setSystemTime(new Date("2027-01-10T04:30Z"))
  act(() => jest.advanceTimersByTime(1000))

  expect(result.current.isLate).toBe(true)
})
