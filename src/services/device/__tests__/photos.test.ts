import ImageResizer from "@bam.tech/react-native-image-resizer"
import { launchCamera, launchImageLibrary } from "react-native-image-picker"
import { photos } from "../photos"

jest.mock("@bam.tech/react-native-image-resizer")
jest.mock("react-native-image-picker")

const ASSET = { uri: "file:///tmp/IMG_1.heic", type: "image/jpeg", width: 800 }
const RESIZED_IMAGE = { uri: "file:///cache/1.jpg", name: "1.jpg" }

beforeEach(() => {
  ImageResizer.createResizedImage.mockReset().mockResolvedValue(RESIZED_IMAGE)
})

test("a taken photo resolves to the resized JPEG", async () => {
  launchCamera.mockResolvedValue({ assets: [ASSET] })

  expect(await photos.takePhoto()).toEqual({
    ...RESIZED_IMAGE,
    mimeType: "image/jpeg",
  })
})

test("a small photo with a JPEG type is re-encoded without scaling up", async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] })

  await photos.pickPhotos(6)

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    ...[ASSET.uri, 1600, 1600, "JPEG", 80, 0, null, false],
    { mode: "contain", onlyScaleDown: true }
  )
})

test("photos beyond maxCount are dropped when the picker ignores the limit", async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET, ASSET, ASSET] })

  expect(await photos.pickPhotos(2)).toHaveLength(2)
})

test("a cancelled camera resolves to null", async () => {
  launchCamera.mockResolvedValue({ didCancel: true })

  expect(await photos.takePhoto()).toBeNull()
})

test("a cancelled library resolves to no photos", async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true })

  expect(await photos.pickPhotos(6)).toEqual([])
})

test.each(["camera_unavailable", "permission", "others"])(
  "picker error %s rejects",
  async (errorCode) => {
    launchCamera.mockResolvedValue({ errorCode })

    await expect(photos.takePhoto()).rejects.toThrow(errorCode)
  }
)

test("a photo that the resizer cannot decode rejects", async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] })
  ImageResizer.createResizedImage.mockRejectedValue(new Error("Unable to load"))

  await expect(photos.pickPhotos(6)).rejects.toThrow("Unable to load")
})
