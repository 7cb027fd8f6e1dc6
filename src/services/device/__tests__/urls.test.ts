import { Linking, NativeModules, Platform } from "react-native"
import { resolveApiUrl } from "../apiUrl"
import { links } from "../links"

describe("the API address", () => {
  test("has its trailing slash removed", () => {
    expect(resolveApiUrl("https://api.example.com/")).toBe(
      "https://api.example.com"
    )
  })

  test("defaults to the host that served the bundle", () => {
    jest.spyOn(NativeModules.SourceCode, "getConstants").mockReturnValue({
      scriptURL: "http://laptop.example:8081/index.bundle?platform=ios",
    })

    expect(resolveApiUrl(undefined)).toBe("http://laptop.example:8000")
  })
})

describe("incoming links", () => {
  test("reach the listener as text", () => {
    const listener = jest.fn()
    links.onUrl(listener)

    const [, handleEvent] = Linking.addEventListener.mock.lastCall
    handleEvent({ url: "pilotlight://jobs/1" })

    expect(listener).toHaveBeenCalledWith("pilotlight://jobs/1")
  })

  test("stop when the listener is removed", () => {
    const subscription = { remove: jest.fn() }
    Linking.addEventListener.mockReturnValueOnce(subscription)

    const removeListener = links.onUrl(jest.fn())
    removeListener()

    expect(subscription.remove).toHaveBeenCalled()
  })
})

describe("a call", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "ios")
    Linking.openURL.mockRejectedValue(new Error("Unable to open URL"))
  })

  test("that the user cancels at the iPhone's prompt is no error", async () => {
    Linking.canOpenURL.mockResolvedValue(true)

    await expect(links.openUrl("tel:2125550100")).resolves.toBeUndefined()
  })

  test("fails on a device without a phone app", async () => {
    Linking.canOpenURL.mockResolvedValue(false)

    await expect(links.openUrl("tel:2125550100")).rejects.toThrow("tel:")
  })
})
