// A phone whose keychain and files pass through the app's real adapters, so that
// a changed keychain service or file prefix fails the upgrade test.
import { tokenStorage } from "services/device/tokenStorage"
import type { DeviceServices, FileService } from "services/device/types"
import { storage } from "services/storage/storage"
import { createFakeDevice, type FakeDevice } from "./fakeDevice"

type Credentials = { username: string; password: string }
type KeychainOptions = { service: string }

type StoredPhone = {
  mmkv: Record<string, string | boolean>
  /** Credentials by keychain service. */
  keychain: Record<string, Credentials>
  /** Base64 content by file path. */
  files: Record<string, string>
}

let mockKeychain: Map<string, Credentials>
let mockFiles: Map<string, string>

jest.mock("react-native-keychain", () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async ({ service }: KeychainOptions) =>
    mockKeychain.get(service) ?? false,
  setGenericPassword: async (
    username: string,
    password: string,
    { service }: KeychainOptions
  ) => mockKeychain.set(service, { username, password }),
  resetGenericPassword: async ({ service }: KeychainOptions) =>
    mockKeychain.delete(service),
}))

jest.mock("react-native-blob-util", () => ({
  fs: {
    dirs: { DocumentDir: "/documents" },
    exists: async (path: string) => mockFiles.has(path),
    ls: async (directory: string) =>
      [...mockFiles.keys()].map((path) => path.replace(`${directory}/`, "")),
    unlink: async (path: string) => mockFiles.delete(path),
  },
}))

jest.mock("@react-native-documents/picker", () => ({ types: {} }))

// An import would type-check the module against the DOM's FormData.
const files: FileService = jest.requireActual("services/device/files").files

/** Fills MMKV from `phone`, and returns a device with its keychain and files. */
export function restorePhone(phone: StoredPhone): FakeDevice {
  Object.entries(phone.mmkv).forEach(([key, value]) => storage.set(key, value))
  mockKeychain = new Map(Object.entries(phone.keychain))
  mockFiles = new Map(Object.entries(phone.files))

  const adapters: Pick<DeviceServices, "tokenStorage" | "files"> = {
    tokenStorage,
    files: {
      ...files,
      // Node's FormData cannot read a file by its URI.
      async appendUploadPart(formData, fieldName, { uri, name }) {
        const content = mockFiles.get(new URL(uri).pathname)
        if (!content) throw new Error(`No file at ${uri}`)
        const blob = new Blob([Buffer.from(content, "base64")])
        formData.append(fieldName, blob, name)
      },
    },
  }
  return Object.assign(createFakeDevice(), adapters)
}
