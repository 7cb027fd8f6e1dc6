import { fireEvent, render, screen } from "@testing-library/react-native"
import { Platform } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import CardForm from "../CardForm/CardForm"
import QrScanner from "../QrScanner/QrScanner"

jest.mock("react-native-camera-kit", () => ({
  Camera: "Camera",
  CameraType: { Back: "back" },
}))
jest.mock("react-native-webview", () => ({ WebView: "WebView" }))

test("the scanner reports the text of a code", () => {
  const onScan = jest.fn()
  render(<QrScanner onScan={onScan} />)

  fireEvent(screen.root, "readCode", {
    nativeEvent: { codeStringValue: "pilotlight://jobs/1", codeFormat: "qr" },
  })

  expect(onScan).toHaveBeenCalledWith("pilotlight://jobs/1")
})

describe("the card form", () => {
  function renderCardForm() {
    const callbacks = { onComplete: jest.fn(), onError: jest.fn() }
    render(<CardForm formUrl="https://pay.example/form" {...callbacks} />)
    return callbacks
  }

  function requestNavigation(url) {
    return screen.root.props.onShouldStartLoadWithRequest({ url })
  }

  test("completes on a link to the app, without loading it", () => {
    const { onComplete } = renderCardForm()

    expect(requestNavigation("pilotlight://cards/complete")).toBe(false)
    expect(onComplete).toHaveBeenCalled()
  })

  test("loads the provider's other pages", () => {
    const { onComplete } = renderCardForm()

    expect(requestNavigation("https://bank.example/verify")).toBe(true)
    expect(onComplete).not.toHaveBeenCalled()
  })

  test("allows an inline frame", () => {
    renderCardForm()

    expect(screen.root.props.originWhitelist).toContain("about:srcdoc")
  })

  test("ends above Android's keyboard", () => {
    useKeyboardState.mockImplementationOnce((select) => select({ height: 300 }))

    renderCardForm()

    expect(screen.root.props.containerStyle).toEqual({
      marginBottom: Platform.OS === "android" ? 300 : 0,
    })
  })

  test.each([
    ["error", { description: "net::ERR_INTERNET_DISCONNECTED" }],
    ["httpError", { statusCode: 502 }],
    ["renderProcessGone", { didCrash: true }],
  ])("fails on the %s event", (eventName, nativeEvent) => {
    const { onError } = renderCardForm()

    fireEvent(screen.root, eventName, { nativeEvent })

    expect(onError).toHaveBeenCalled()
  })

  test("keeps showing the provider's validation message", () => {
    const { onError } = renderCardForm()

    fireEvent(screen.root, "httpError", { nativeEvent: { statusCode: 400 } })

    expect(onError).not.toHaveBeenCalled()
  })
})
