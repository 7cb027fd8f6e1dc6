import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { randomUUID } from "node:crypto"
import { View } from "react-native"
import type {
  DeviceServices,
  FileService,
  LocalFile,
  PushMessage,
  Tokens,
  TokenStorage,
} from "services/device/types"
import { createEmitter } from "utils/createEmitter"
import { submitCardForm } from "./api/cards"
import { readPhotoFixture } from "./api/photos"

type SharedFile = Parameters<DeviceServices["sharing"]["shareFile"]>[0]

/** Every method is a `jest.fn` whose default implementation simulates the device. */
export type FakeDevice = jest.MockedObjectDeep<DeviceServices> & {
  /** Returns a file in the phone's cache, for a picker to resolve to. */
  createFile(name: string, mimeType: string, content: BlobPart): LocalFile
  createPhoto(): LocalFile
  receiveLink(url: string): void
  receivePush(message: PushMessage): void
  refreshPushToken(newToken: string): void
  scanCode(text: string): Promise<void>
  /** Fills in and submits the card form that the app is showing. */
  enterCard(cardNumber: string): Promise<void>
  /** Resolves to the first file that the app passes to the share sheet. */
  waitForSharedFile(): Promise<SharedFile>
}

function mockMethods<Service extends object>(service: Service): Service {
  const entries = Object.entries(service).map(([name, method]) => [
    name,
    jest.fn(method),
  ])
  return Object.fromEntries(entries)
}

function createTokenStorage(): TokenStorage {
  let storedTokens: Tokens | null = null
  return {
    readTokens: async () => storedTokens,
    async saveTokens(tokens) {
      storedTokens = tokens
    },
    async clearTokens() {
      storedTokens = null
    },
  }
}

function createFileService(contentByUri: Map<string, Blob>): FileService {
  const documentsUri = "file:///documents/"

  function readContent({ uri }: LocalFile): Blob {
    const content = contentByUri.get(uri)
    if (!content) throw new Error(`No file at ${uri}`)
    return content
  }

  return {
    pickDocument: async () => null,
    async storeFile(file) {
      const storedName = `${randomUUID()}-${file.name}`
      contentByUri.set(documentsUri + storedName, readContent(file))
      contentByUri.delete(file.uri)
      return storedName
    },
    getStoredFileUri: (storedName) => documentsUri + storedName,
    async deleteStoredFile(storedName) {
      contentByUri.delete(documentsUri + storedName)
    },
    listStoredFiles: async () =>
      [...contentByUri.keys()]
        .filter((uri) => uri.startsWith(documentsUri))
        .map((uri) => uri.slice(documentsUri.length)),
    appendUploadPart: async (formData, fieldName, file) =>
      formData.append(fieldName, readContent(file), file.name),
  }
}

export function createFakeDevice(): FakeDevice {
  const contentByUri = new Map<string, Blob>()
  const incomingLinks = createEmitter<string>()
  const pushMessages = createEmitter<PushMessage>()
  const pushTokenRefreshes = createEmitter()
  let pushToken: string = randomUUID()

  function createFile(
    name: string,
    mimeType: string,
    content: BlobPart
  ): LocalFile {
    const uri = `file:///cache/${name}`
    contentByUri.set(uri, new Blob([content], { type: mimeType }))
    return { uri, name, mimeType }
  }

  function createPhoto(): LocalFile {
    return createFile(`${randomUUID()}.jpg`, "image/jpeg", readPhotoFixture())
  }

  const services: DeviceServices = {
    // A run without flow tests starts no server, and `fetch` rejects port 0.
    apiUrl: process.env.TEST_API_URL ?? "http://127.0.0.1:0",
    tokenStorage: mockMethods(createTokenStorage()),
    photos: mockMethods({
      takePhoto: async () => createPhoto(),
      pickPhotos: async () => [createPhoto()],
    }),
    files: mockMethods(createFileService(contentByUri)),
    permissions: mockMethods({
      requestPermission: async () => true,
      openSettings: async () => {},
    }),
    push: mockMethods({
      getToken: async () => pushToken,
      onTokenRefresh: pushTokenRefreshes.subscribe,
      onMessage: pushMessages.subscribe,
    }),
    sharing: mockMethods({
      shareFile: async () => {},
      shareStoredFiles: async () => {},
    }),
    links: mockMethods({
      getInitialUrl: async () => null,
      onUrl: incomingLinks.subscribe,
      openUrl: async () => {},
    }),
    QrScanner: (props) => <View testID="qr-scanner" {...props} />,
    CardForm: (props) => <View testID="card-form" {...props} />,
  }

  return {
    ...jest.mocked(services),
    createFile,
    createPhoto,
    receiveLink: (url) => act(() => incomingLinks.emit(url)),
    receivePush: (message) => act(() => pushMessages.emit(message)),
    refreshPushToken(newToken) {
      pushToken = newToken
      act(() => pushTokenRefreshes.emit())
    },
    async scanCode(text) {
      fireEvent(await screen.findByTestId("qr-scanner"), "scan", text)
    },
    async enterCard(cardNumber) {
      const form = await screen.findByTestId("card-form")
      await submitCardForm(form.props.formUrl, cardNumber)
      fireEvent(form, "complete")
    },
    async waitForSharedFile() {
      const shareFile = jest.mocked(services.sharing.shareFile)
      await waitFor(() => expect(shareFile).toHaveBeenCalled())
      return shareFile.mock.calls[0]![0]
    },
  }
}
