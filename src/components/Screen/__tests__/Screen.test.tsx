import { fireEvent, screen } from "@testing-library/react-native"
import { Text } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { renderComponent } from "test/renderComponent"
import Screen from "../Screen"

function renderScreen() {
  renderComponent(<Screen footer={<Text>Save</Text>}>{null}</Screen>)
}

function getScrollViewProps() {
  return screen.UNSAFE_getByType(KeyboardAwareScrollView).props
}

test("a focused field scrolls above the footer", () => {
  renderScreen()

  fireEvent(screen.getByText("Save"), "layout", {
    nativeEvent: { layout: { height: 72 } },
  })

  expect(getScrollViewProps().bottomOffset).toBeGreaterThan(72)
})

test("a control takes one tap while the keyboard is open", () => {
  renderScreen()

  expect(getScrollViewProps().keyboardShouldPersistTaps).toBe("handled")
})
