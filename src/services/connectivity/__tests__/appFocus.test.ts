import NetInfo from "@react-native-community/netinfo"
import { focusManager } from "@tanstack/react-query"
import { setAppState } from "test/appState"
import { watchAppFocus } from "../appFocus"

let stopWatching

beforeEach(() => {
  stopWatching = watchAppFocus()
})

afterEach(() => stopWatching())

test.each([
  ["inactive", true],
  ["background", false],
])("the %s state sets the focus to %s", (state, isFocused) => {
  setAppState(state)

  expect(focusManager.isFocused()).toBe(isFocused)
})

test("an app that became active before it was mounted again is focused", () => {
  setAppState("background")
  stopWatching()
  setAppState("active")

  stopWatching = watchAppFocus()

  expect(focusManager.isFocused()).toBe(true)
})

test("a return to the foreground checks the connection", () => {
  setAppState("background")
  NetInfo.refresh.mockClear()

  setAppState("active")

  expect(NetInfo.refresh).toHaveBeenCalled()
})

test("a launch adds no connection check to NetInfo's own", () => {
  setAppState("active")
  stopWatching()
  NetInfo.refresh.mockClear()

  stopWatching = watchAppFocus()

  expect(NetInfo.refresh).not.toHaveBeenCalled()
})
