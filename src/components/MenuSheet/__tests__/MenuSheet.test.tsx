import { screen } from "@testing-library/react-native"
import Camera from "lucide-react-native/icons/camera"
import { pressText } from "test/interactions"
import { renderComponent } from "test/renderComponent"
import MenuSheet from "../MenuSheet"

test("an item's onPress runs only after the menu is dismissed", async () => {
  const item = { label: "Take a photo", icon: Camera, onPress: jest.fn() }
  const props = { title: "Photo", items: [item], onClose: jest.fn() }
  renderComponent(<MenuSheet isOpen {...props} />)

  await pressText("Take a photo")
  expect(item.onPress).not.toHaveBeenCalled()

  screen.rerender(<MenuSheet isOpen={false} {...props} />)
  expect(item.onPress).toHaveBeenCalledTimes(1)
})
