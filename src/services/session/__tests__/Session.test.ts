import { readData } from "services/api/client"
import { NetworkError, SessionEndedError } from "services/api/errors"
import { createRuntime } from "services/runtime/runtime"
import { createFakeDevice } from "test/fakeDevice"

const TOKENS = { accessToken: "expired", refreshToken: "refresh" }

function buildUnauthorizedResponse() {
  return Response.json(
    { code: "not_authenticated", message: "" },
    { status: 401 }
  )
}

/** Returns 401 for any token but "fresh", and delegates a refresh to `handleRefresh`. */
function mockServer(handleRefresh) {
  jest.spyOn(globalThis, "fetch").mockImplementation(async (request) => {
    if (request.url.endsWith("/auth/refresh")) return handleRefresh()
    return request.headers.get("Authorization") === "Bearer fresh"
      ? Response.json({ id: "user-1" })
      : buildUnauthorizedResponse()
  })
}

async function startSession(tokens = TOKENS) {
  const runtime = createRuntime(createFakeDevice())
  await runtime.session.start({ ...tokens, user: { id: "user-1" } })
  return runtime
}

function buildTokens({ lifetimeSeconds }) {
  const claims = { exp: Math.floor(Date.now() / 1000) + lifetimeSeconds }
  const payload = Buffer.from(JSON.stringify(claims)).toString("base64url")
  return { ...TOKENS, accessToken: `header.${payload}.signature` }
}

afterEach(() => jest.mocked(fetch).mockRestore?.())

test("concurrent calls share one refresh", async () => {
  const handleRefresh = jest.fn(() => Response.json({ accessToken: "fresh" }))
  mockServer(handleRefresh)
  const { api } = await startSession()

  await Promise.all([readData(api.GET("/me")), readData(api.GET("/me"))])

  expect(handleRefresh).toHaveBeenCalledTimes(1)
})

test("getAccessToken reuses a valid token without a request", async () => {
  mockServer(jest.fn())
  const tokens = buildTokens({ lifetimeSeconds: 1800 })
  const { session } = await startSession(tokens)

  expect(await session.getAccessToken()).toBe(tokens.accessToken)
  expect(fetch).not.toHaveBeenCalled()
})

test("getAccessToken refreshes a token that is about to expire", async () => {
  mockServer(() => Response.json({ accessToken: "fresh" }))
  const { session } = await startSession(buildTokens({ lifetimeSeconds: 30 }))

  expect(await session.getAccessToken()).toBe("fresh")
})

test("a rejected refresh ends the session", async () => {
  mockServer(buildUnauthorizedResponse)
  const { api, session } = await startSession()

  await expect(api.GET("/me")).rejects.toThrow(SessionEndedError)

  expect(session.user).toBeNull()
})

test("a network failure during a refresh keeps the session", async () => {
  mockServer(() => Promise.reject(new TypeError("Network request failed")))
  const { api, session } = await startSession()

  await expect(api.GET("/me")).rejects.toThrow(NetworkError)

  expect(session.user).not.toBeNull()
})

test("a token that arrives after sign-out is not stored", async () => {
  const { session, device } = await startSession()
  mockServer(async () => {
    await session.signOut()
    return Response.json({ accessToken: "fresh" })
  })

  await expect(session.refreshAccessToken()).rejects.toThrow(SessionEndedError)

  expect(await device.tokenStorage.readTokens()).toBeNull()
})

test("tokens from an earlier installation are cleared at launch", async () => {
  const device = createFakeDevice()
  await device.tokenStorage.saveTokens(TOKENS)

  createRuntime(device)

  expect(await device.tokenStorage.readTokens()).toBeNull()
})

test("a profile that arrives after sign-out does not sign the user in", async () => {
  mockServer(buildUnauthorizedResponse)
  const { session } = await startSession()
  await session.signOut()

  session.updateUser({ id: "user-1" })

  expect(session.user).toBeNull()
})

describe("with tokens that the keychain can't decrypt", () => {
  async function restartWithUnreadableTokens() {
    const { device } = await startSession()
    device.tokenStorage.readTokens.mockRejectedValue(new Error("No key"))
    return createRuntime(device)
  }

  test("a request ends the session", async () => {
    const { api } = await restartWithUnreadableTokens()

    await expect(api.GET("/me")).rejects.toThrow(SessionEndedError)
  })

  test("the user can sign out", async () => {
    const { session } = await restartWithUnreadableTokens()

    await session.signOut()

    expect(session.user).toBeNull()
  })
})
