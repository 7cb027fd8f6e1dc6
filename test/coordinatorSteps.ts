import {
  fireEvent,
  screen,
  userEvent,
  within,
} from "@testing-library/react-native"
import { signInAsRole } from "./api/accounts"
import { renderApp, type RenderedApp } from "./renderApp"

export async function openAsCoordinator(
  route?: string,
  params?: object
): Promise<RenderedApp> {
  const account = await signInAsRole("coordinator")
  return renderApp({ account, route, params })
}

export async function chooseFromSheet(name: string): Promise<void> {
  const sheet = within(await screen.findByTestId("sheet"))
  fireEvent.changeText(await sheet.findByRole("searchbox"), name)
  await userEvent.press(await sheet.findByText(name))
}
