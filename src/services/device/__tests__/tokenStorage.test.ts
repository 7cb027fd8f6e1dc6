import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from "react-native-keychain"
import { tokenStorage } from "../tokenStorage"

jest.mock("react-native-keychain", () => {
  require("react-native").NativeModules.RNKeychainManager = {}
  return {
    ...jest.requireActual("react-native-keychain"),
    getGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
  }
})

const TOKENS = { accessToken: "access", refreshToken: "refresh" }

beforeEach(() => {
  const entries = new Map()
  setGenericPassword.mockImplementation(
    async (username, password, { service }) => {
      entries.set(service, { username, password })
      return { service }
    }
  )
  getGenericPassword.mockImplementation(
    async ({ service }) => entries.get(service) ?? false
  )
  resetGenericPassword.mockImplementation(async ({ service }) =>
    entries.delete(service)
  )
})

test("saved tokens are read back", async () => {
  await tokenStorage.saveTokens(TOKENS)

  expect(await tokenStorage.readTokens()).toEqual(TOKENS)
})

test("cleared tokens read as null", async () => {
  await tokenStorage.saveTokens(TOKENS)

  await tokenStorage.clearTokens()

  expect(await tokenStorage.readTokens()).toBeNull()
})

test("tokens are stored for this device only", async () => {
  await tokenStorage.saveTokens(TOKENS)

  const [, , options] = setGenericPassword.mock.lastCall
  expect(options.accessible).toBe("AccessibleAfterFirstUnlockThisDeviceOnly")
})

test("saving rejects when the keychain write fails", async () => {
  setGenericPassword.mockResolvedValue(false)

  await expect(tokenStorage.saveTokens(TOKENS)).rejects.toThrow("keychain")
})
