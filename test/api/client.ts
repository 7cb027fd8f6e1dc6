import { createJsonClient, type JsonClient } from "../../dev/jsonClient"

/** Returns a client for the test server that bypasses injected network faults. */
export function createTestClient(accessToken?: string): JsonClient {
  const apiUrl = process.env.TEST_API_URL
  if (!apiUrl) {
    throw new Error(
      "TEST_API_URL is not set: Jest starts the server only for test/flows/"
    )
  }
  return createJsonClient(apiUrl, accessToken)
}
