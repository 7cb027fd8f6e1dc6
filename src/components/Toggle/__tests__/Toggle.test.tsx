import { render, screen } from "@testing-library/react-native"
import Toggle from "../Toggle"

test("the label is in the prop that the native switch reads", () => {
  render(<Toggle accessibilityLabel="E-mail" value onChange={jest.fn()} />)

  expect(screen.root).toHaveProp("accessibilityLabel", "E-mail")
})
