import type { ComponentType } from "react"

export type Tokens = {
  accessToken: string
  refreshToken: string
}

export type TokenStorage = {
  readTokens(): Promise<Tokens | null>
  saveTokens(tokens: Tokens): Promise<void>
  clearTokens(): Promise<void>
}

export type LocalFile = {
  uri: string
  name: string
  mimeType: string
}

export type PhotoService = {
  /** Resolves to a JPEG of at most 1600 px, or null when the user cancels. */
  takePhoto(): Promise<LocalFile | null>
  /** Resolves to at most `maxCount` such JPEGs, and to none when the user cancels. */
  pickPhotos(maxCount: number): Promise<LocalFile[]>
}

export type DocumentKind = "pdf" | "spreadsheet"

export type FileService = {
  pickDocument(kind: DocumentKind): Promise<LocalFile | null>
  /** Moves `file` out of the purgeable cache and resolves to its stored name. */
  storeFile(file: LocalFile): Promise<string>
  /** The URI changes with an iOS app update, so only the name is persisted. */
  getStoredFileUri(storedName: string): string
  deleteStoredFile(storedName: string): Promise<void>
  listStoredFiles(): Promise<string[]>
  appendUploadPart(
    formData: FormData,
    fieldName: string,
    file: LocalFile
  ): Promise<void>
}

export type PermissionKind = "camera" | "photoLibrary" | "notifications"

export type PermissionService = {
  /** Prompts unless the permission is blocked. Resolves to true if it is granted. */
  requestPermission(kind: PermissionKind): Promise<boolean>
  openSettings(): Promise<void>
}

export type PushMessage = {
  title: string
  body: string
  link?: string
}

export type PushService = {
  /** Resolves to this device's push token, or null without a provider. */
  getToken(): Promise<string | null>
  /** Calls `listener` when the provider replaces the token. Returns its remover. */
  onTokenRefresh(listener: () => void): () => void
  /** Returns the function that removes `listener`. */
  onMessage(listener: (message: PushMessage) => void): () => void
}

type SharedFile = {
  /** A valid file name, with its extension. */
  name: string
  mimeType: string
  content: Blob
}

export type SharingService = {
  shareFile(file: SharedFile): Promise<void>
  /** Shares `text` with any number of files that `storeFile` has stored. */
  shareStoredFiles(text: string, storedNames: string[]): Promise<void>
}

export type LinkService = {
  /** Resolves to the link that launched the app. */
  getInitialUrl(): Promise<string | null>
  /** Returns the function that removes `listener`. */
  onUrl(listener: (url: string) => void): () => void
  /** Opens `url` in another app, such as the phone or maps app. */
  openUrl(url: string): Promise<void>
}

export type QrScannerProps = {
  onScan(text: string): void
}

export type CardFormProps = {
  formUrl: string
  onComplete(): void
  onError(): void
}

/** Every device capability that the entry point passes to `<App>`. */
export type DeviceServices = {
  apiUrl: string
  tokenStorage: TokenStorage
  photos: PhotoService
  files: FileService
  permissions: PermissionService
  push: PushService
  sharing: SharingService
  links: LinkService
  QrScanner: ComponentType<QrScannerProps>
  CardForm: ComponentType<CardFormProps>
}
