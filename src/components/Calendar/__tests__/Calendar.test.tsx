import { fireEvent, render, screen } from "@testing-library/react-native"
import Calendar from "../Calendar"

const SELECTION = { from: "2027-01-08", to: "2027-01-08" }

test("the month title jumps to another year and month", () => {
  const onSelect = jest.fn()
  render(
    <Calendar selection={SELECTION} minDate="2015-01-01" onSelect={onSelect} />
  )

  for (const label of ["January 2027", "2018", "Jun", "Friday, June 1, 2018"]) {
    fireEvent.press(screen.getByLabelText(label))
  }

  expect(onSelect).toHaveBeenCalledWith("2018-06-01")
})

test("days before minDate are disabled", () => {
  render(
    <Calendar selection={SELECTION} minDate="2027-01-08" onSelect={jest.fn()} />
  )

  expect(screen.getByLabelText("Thursday, January 7, 2027")).toBeDisabled()
  expect(screen.getByLabelText("Friday, January 8, 2027")).toBeEnabled()
})
