import { keepLocalCopy, pick } from "@react-native-documents/picker"
import BlobUtil from "react-native-blob-util"
import Share from "react-native-share"
import { files } from "../files"
import { sharing } from "../sharing"

jest.mock("@react-native-documents/picker", () => {
  require("react-native").NativeModules.RNDocumentPicker = {}
  return {
    ...jest.requireActual("@react-native-documents/picker"),
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
  }
})
jest.mock("react-native-blob-util", () => ({
  fs: {
    dirs: { CacheDir: "/cache", DocumentDir: "/documents" },
    cp: jest.fn(),
    exists: jest.fn(),
    ls: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}))
jest.mock("react-native-share", () => ({ open: jest.fn() }))

const { fs } = BlobUtil
const PHOTO = {
  uri: "file:///cache/my%20photo.jpg",
  name: "my photo.jpg",
  mimeType: "image/jpeg",
}

beforeEach(() => jest.clearAllMocks())

describe("stored files", () => {
  test("storing moves the file to the documents directory", async () => {
    const storedName = await files.storeFile(PHOTO)

    expect(fs.mv).toHaveBeenCalledWith(
      "/cache/my photo.jpg",
      `/documents/${storedName}`
    )
  })

  test("a stored name keeps only the extension of the file's name", async () => {
    const file = { ...PHOTO, name: "Certificación #2.pdf" }

    expect(await files.storeFile(file)).toMatch(/^upload-[\da-f-]{36}\.pdf$/)
  })

  test("a stored name resolves to a file URI", () => {
    expect(files.getStoredFileUri("upload-1.jpg")).toBe(
      "file:///documents/upload-1.jpg"
    )
  })

  test("the list excludes other libraries' files", async () => {
    const storedName = await files.storeFile(PHOTO)
    fs.ls.mockResolvedValue(["mmkv", storedName])

    expect(await files.listStoredFiles()).toEqual([storedName])
  })

  test("deleting removes the file", async () => {
    fs.exists.mockResolvedValue(true)

    await files.deleteStoredFile("upload-1.jpg")

    expect(fs.unlink).toHaveBeenCalledWith("/documents/upload-1.jpg")
  })

  test("deleting a missing file does nothing", async () => {
    fs.exists.mockResolvedValue(false)

    await files.deleteStoredFile("upload-1.jpg")

    expect(fs.unlink).not.toHaveBeenCalled()
  })

  test("an upload part has React Native's shape", async () => {
    const formData = { append: jest.fn() }

    await files.appendUploadPart(formData, "file", PHOTO)

    expect(formData.append).toHaveBeenCalledWith("file", {
      uri: PHOTO.uri,
      name: PHOTO.name,
      type: "image/jpeg",
    })
  })
})

describe("picking a document", () => {
  const localUri = "file:///cache/vendors.csv"

  beforeEach(() => {
    pick.mockResolvedValue([
      { uri: "content://drive/1", name: "vendors.csv", type: "text/csv" },
    ])
    keepLocalCopy.mockResolvedValue([{ status: "success", localUri }])
  })

  test("resolves to a local copy", async () => {
    expect(await files.pickDocument("spreadsheet")).toEqual({
      uri: localUri,
      name: "vendors.csv",
      mimeType: "text/csv",
    })
  })

  test("uses defaults for a missing name and type", async () => {
    pick.mockResolvedValue([
      { uri: "content://drive/1", name: null, type: null },
    ])

    expect(await files.pickDocument("pdf")).toMatchObject({
      name: "pdf",
      mimeType: "application/octet-stream",
    })
  })

  test("resolves to null when cancelled", async () => {
    pick.mockRejectedValue({ code: "OPERATION_CANCELED" })

    expect(await files.pickDocument("pdf")).toBeNull()
  })

  test("rejects on any other picker error", async () => {
    const error = { code: "UNABLE_TO_OPEN_FILE_TYPE" }
    pick.mockRejectedValue(error)

    await expect(files.pickDocument("pdf")).rejects.toBe(error)
  })

  test("rejects when the copy fails", async () => {
    keepLocalCopy.mockResolvedValue([
      { status: "error", copyError: "No space" },
    ])

    await expect(files.pickDocument("pdf")).rejects.toThrow("No space")
  })
})

describe("sharing a file", () => {
  const file = {
    name: "Inspección.pdf",
    mimeType: "application/pdf",
    content: new Blob(["%PDF"]),
  }

  beforeAll(() => {
    // Node has no FileReader.
    globalThis.FileReader = class {
      async readAsDataURL(blob) {
        this.result = `data:application/pdf;base64,${btoa(await blob.text())}`
        this.onload()
      }
    }
  })

  test("writes its content to the cache", async () => {
    await sharing.shareFile(file)

    expect(fs.writeFile).toHaveBeenCalledWith(
      "/cache/Inspección.pdf",
      btoa("%PDF"),
      "base64"
    )
  })

  test("opens a share sheet that can be cancelled without an error", async () => {
    await sharing.shareFile(file)

    expect(Share.open).toHaveBeenCalledWith({
      url: "file:///cache/Inspecci%C3%B3n.pdf",
      type: "application/pdf",
      failOnCancel: false,
    })
  })

  test("rejects when the file cannot be written", async () => {
    fs.writeFile.mockRejectedValueOnce(new Error("No space"))

    await expect(sharing.shareFile(file)).rejects.toThrow("No space")
  })
})

test("stored files are shared from copies in the cache, with their text", async () => {
  await sharing.shareStoredFiles("Notes", ["upload-1.jpg"])

  expect(fs.cp).toHaveBeenCalledWith(
    "/documents/upload-1.jpg",
    "/cache/shared-files/upload-1.jpg"
  )
  expect(Share.open).toHaveBeenCalledWith({
    message: "Notes",
    urls: ["file:///cache/shared-files/upload-1.jpg"],
    failOnCancel: false,
  })
})
