import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
  within,
} from "@testing-library/react-native"

/** Presses the control that shows `text`, in the open sheet if there is one. */
export async function pressText(text: string | RegExp): Promise<void> {
  const control = await waitFor(() => {
    const sheet = screen.queryByTestId("sheet")
    return (sheet ? within(sheet) : screen).getByText(text)
  })
  await userEvent.press(control)
}

export async function pressLabel(label: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByLabelText(label))
}

/** Types each value of `textByLabel` into the field with that label. */
export async function fillFields(
  textByLabel: Record<string, string>
): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text)
  }
}

/** Compares a count, since Jest takes seconds to print an element on each failed poll. */
export function waitUntilRemoved(text: string | RegExp): Promise<void> {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0))
}
