import { screen } from "@testing-library/react-native"
import { useState } from "react"
import { pressLabel, pressText } from "test/interactions"
import { renderComponent } from "test/renderComponent"
import PhotoPicker from "../PhotoPicker"

function PhotoForm() {
  const [photos, setPhotos] = useState([])
  return <PhotoPicker photos={photos} onChange={setPhotos} maxCount={2} />
}

async function takePhoto() {
  await pressLabel("Add a photo")
  await pressText("Take a photo")
}

test("a photo can be removed", async () => {
  renderComponent(<PhotoForm />)
  await takePhoto()

  await pressLabel("Remove photo 1")

  expect(screen.queryByLabelText("Photo 1 of 1")).toBeNull()
})

test("the library is limited to the remaining photo count", async () => {
  const { device } = renderComponent(<PhotoForm />)
  await takePhoto()
  await screen.findByText("1 of 2 photos")

  await pressLabel("Add a photo")
  await pressText("Choose from library")

  expect(device.photos.pickPhotos).toHaveBeenCalledWith(1)
})

test("a photo that can't be stored is reported", async () => {
  const { device } = renderComponent(<PhotoForm />)
  device.files.storeFile.mockRejectedValue(new Error("ENOSPC"))

  await takePhoto()

  expect(
    await screen.findByText("We couldn't add that photo")
  ).toBeOnTheScreen()
})

test("a thumbnail opens the viewer", async () => {
  renderComponent(<PhotoForm />)
  await takePhoto()

  await pressLabel("Photo 1 of 1")

  expect(await screen.findByLabelText("Close photo")).toBeOnTheScreen()
})
