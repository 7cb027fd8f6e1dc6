import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
  within,
} from "@testing-library/react-native"

type Control = ReturnType<typeof screen.getByText>

function isDisabled(control: Control | null): boolean {
  if (!control) return false
  return (
    control.props.accessibilityState?.disabled || isDisabled(control.parent)
  )
}

/** Wait for the control with `findBy` first: a failed `getBy` prints the whole tree. */
export async function pressWhenEnabled(
  getControl: () => Control
): Promise<void> {
  const enabledControl = await waitFor(() => {
    const control = getControl()
    if (isDisabled(control)) throw new Error("The control is disabled")
    return control
  })
  await userEvent.press(enabledControl)
}

/** Presses the control that shows `text`, in the open sheet if there is one. */
export async function pressText(text: string | RegExp): Promise<void> {
  await screen.findAllByText(text)
  await pressWhenEnabled(() => {
    const sheet = screen.queryByTestId("sheet")
    return (sheet ? within(sheet) : screen).getByText(text)
  })
}

export async function pressLabel(label: string | RegExp): Promise<void> {
  await screen.findAllByLabelText(label)
  await pressWhenEnabled(() => screen.getByLabelText(label))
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
