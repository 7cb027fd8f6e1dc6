import { fireEvent, screen } from "@testing-library/react-native"
import { network } from "test/network"
import { renderComponent } from "test/renderComponent"
import ReloadingImage from "../ReloadingImage"

test("an image that failed offline is mounted again on reconnect", () => {
  renderComponent(
    <ReloadingImage testID="photo" uri="https://api.test/1.jpg" />
  )
  network.goOffline()
  fireEvent(screen.getByTestId("photo"), "error")
  expect(screen.queryByTestId("photo")).toBeNull()

  network.goOnline()

  expect(screen.getByTestId("photo")).toBeOnTheScreen()
})
