import { Platform } from "react-native"
import {
  openSettings,
  request,
  requestNotifications,
} from "react-native-permissions"
import { permissions } from "../permissions"

jest.mock("react-native-permissions", () =>
  require("react-native-permissions/mock")
)

test.each([
  ["granted", true],
  ["limited", true],
  ["denied", false],
  ["blocked", false],
  ["unavailable", false],
])("status %s resolves to %s", async (status, expected) => {
  request.mockResolvedValue(status)

  expect(await permissions.requestPermission("camera")).toBe(expected)
})

test("the camera permission is the platform's own", async () => {
  await permissions.requestPermission("camera")

  expect(request).toHaveBeenLastCalledWith(`${Platform.OS}.permission.CAMERA`)
})

test("a blocked photo library does not block the system picker", async () => {
  request.mockResolvedValue("blocked")

  expect(await permissions.requestPermission("photoLibrary")).toBe(true)
})

test("blocked notifications resolve to false", async () => {
  requestNotifications.mockResolvedValue({ status: "blocked", settings: {} })

  expect(await permissions.requestPermission("notifications")).toBe(false)
})

test("Settings opens on the app's page", async () => {
  await permissions.openSettings()

  expect(openSettings).toHaveBeenCalledWith("application")
})
