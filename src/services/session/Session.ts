import { replaceEqualDeep } from "@tanstack/react-query"
import { type ApiClient, readData } from "services/api/client"
import { ApiError, SessionEndedError } from "services/api/errors"
import { sendRequest } from "services/api/sendRequest"
import type { Schemas } from "services/api/types"
import type { Tokens, TokenStorage } from "services/device/types"
import { readJson, storage, writeJson } from "services/storage/storage"
import { createEmitter } from "utils/createEmitter"
import { isTokenExpired } from "./isTokenExpired"
import { migrateStoredUser } from "./migrateStoredUser"

export type CurrentUser = Schemas["User"]

export type SessionEnd = {
  userId: string
  /** False when the server ended the session: drafts and the queue are kept. */
  isSignOut: boolean
}

const USER_KEY = "session.v1.user"

/** Returns the fields of `user` that decide what the server lets them see and do. */
function getAccessKey(user: CurrentUser): string {
  return JSON.stringify([
    user.role,
    user.orgId,
    user.vendorId,
    user.accessLevel,
    user.locationIds,
    user.spendingLimit,
  ])
}

function readStoredUser(): CurrentUser | null {
  const user = readJson<CurrentUser>(USER_KEY)
  return user ? migrateStoredUser(user) : null
}

/** The signed-in user and their tokens. */
export class Session {
  /** Emits when `user` changes. */
  readonly changes = createEmitter()
  /** Emits when the same user's access key changes. */
  readonly accessChanges = createEmitter()
  readonly ends = createEmitter<SessionEnd>()

  /** Stored outside the keychain, so that the first render can read it synchronously. */
  user = readStoredUser()

  private readonly publicApi: ApiClient
  private readonly tokenStorage: TokenStorage
  private tokens: Tokens | null = null
  private pendingRefresh: Promise<string> | null = null
  /** Incremented when a session ends, to detect responses from an earlier session. */
  private generation = 0

  constructor(publicApi: ApiClient, tokenStorage: TokenStorage) {
    this.publicApi = publicApi
    this.tokenStorage = tokenStorage
    // The iOS keychain survives a reinstall, and the stored user does not.
    if (!this.user) tokenStorage.clearTokens()
  }

  async start({
    user,
    accessToken,
    refreshToken,
  }: Tokens & { user: CurrentUser }): Promise<void> {
    this.tokens = { accessToken, refreshToken }
    await this.tokenStorage.saveTokens(this.tokens)
    this.setUser(user)
  }

  /** Ignores a `user` whose response was still being parsed at sign-out. */
  updateUser(user: CurrentUser): void {
    if (user.id !== this.user?.id) return
    const hasNewAccess = getAccessKey(user) !== getAccessKey(this.user)
    this.setUser(user)
    if (hasNewAccess) this.accessChanges.emit()
  }

  /** Ends the local session, then revokes the tokens if the server is reachable. */
  async signOut(): Promise<void> {
    const tokens = this.tokens ?? (await this.readStoredTokens())
    await this.end({ isSignOut: true })
    if (tokens) {
      const body = { refreshToken: tokens.refreshToken }
      await Promise.allSettled([this.publicApi.POST("/auth/signout", { body })])
    }
  }

  /** Sends `request` with the access token, which is refreshed once on a 401. */
  async sendAuthorizedRequest(
    request: Request,
    send = sendRequest
  ): Promise<Response> {
    const { generation } = this
    const sendWithToken = async (accessToken: string): Promise<Response> => {
      const attempt = request.clone()
      attempt.headers.set("Authorization", `Bearer ${accessToken}`)
      const response = await send(attempt)
      this.assertGeneration(generation)
      return response
    }
    const response = await sendWithToken((await this.getTokens()).accessToken)
    if (response.status !== 401) return response
    return sendWithToken(await this.refreshAccessToken())
  }

  /** Resolves to the current access token, or to a new one if it has expired. */
  async getAccessToken(): Promise<string> {
    const { accessToken } = await this.getTokens()
    return isTokenExpired(accessToken) ? this.refreshAccessToken() : accessToken
  }

  /** Resolves to a new access token. Concurrent callers share one request. */
  refreshAccessToken(): Promise<string> {
    this.pendingRefresh ??= this.requestAccessToken().finally(() => {
      this.pendingRefresh = null
    })
    return this.pendingRefresh
  }

  private setUser(user: CurrentUser): void {
    // Structural sharing keeps the reference of an equal `user`, to avoid re-renders.
    this.user = replaceEqualDeep(this.user, user)
    writeJson(USER_KEY, user)
    this.changes.emit()
  }

  /** Android rejects every read once its Keystore has lost the decryption key. */
  private readStoredTokens(): Promise<Tokens | null> {
    return this.tokenStorage.readTokens().catch(() => null)
  }

  private async requestAccessToken(): Promise<string> {
    const { generation } = this
    const { refreshToken } = await this.getTokens()
    try {
      const { accessToken } = await readData(
        this.publicApi.POST("/auth/refresh", { body: { refreshToken } })
      ).finally(() => this.assertGeneration(generation))
      this.tokens = { accessToken, refreshToken }
      await this.tokenStorage.saveTokens(this.tokens)
      return accessToken
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        return this.expire()
      }
      throw error
    }
  }

  private async getTokens(): Promise<Tokens> {
    if (this.user && !this.tokens) {
      const { generation } = this
      const storedTokens = await this.readStoredTokens()
      this.assertGeneration(generation)
      this.tokens ??= storedTokens
    }
    return this.tokens ?? this.expire()
  }

  private async expire(): Promise<never> {
    await this.end({ isSignOut: false })
    throw new SessionEndedError("The session has no valid refreshToken")
  }

  private async end({ isSignOut }: { isSignOut: boolean }): Promise<void> {
    if (!this.user) return
    const userId = this.user.id
    this.generation += 1
    this.user = null
    this.tokens = null
    this.pendingRefresh = null
    storage.remove(USER_KEY)
    this.changes.emit()
    this.ends.emit({ userId, isSignOut })
    await this.tokenStorage.clearTokens()
  }

  private assertGeneration(expectedGeneration: number): void {
    if (this.generation !== expectedGeneration) {
      throw new SessionEndedError("The session ended before the response")
    }
  }
}
