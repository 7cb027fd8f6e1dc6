/** A minimal API client for the account switcher and for test set-up. */
export type JsonClient = {
  get<Data>(path: string): Promise<Data>
  post<Data>(path: string, body?: object): Promise<Data>
  put<Data>(path: string, body: object): Promise<Data>
  patch<Data>(path: string, body: object): Promise<Data>
  delete(path: string): Promise<void>
}

// Tests replace the global `fetch` to inject faults, which must affect only the app.
const originalFetch = globalThis.fetch

/** Each method resolves to the response body, and rejects on an error status. */
export function createJsonClient(
  apiUrl: string,
  accessToken?: string
): JsonClient {
  async function sendRequest<Data>(
    method: string,
    path: string,
    body?: object
  ): Promise<Data> {
    const isMultipart = body instanceof FormData
    const response = await originalFetch(apiUrl + path, {
      method,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(!isMultipart && { "Content-Type": "application/json" }),
      },
      body: isMultipart ? body : JSON.stringify(body),
    })
    const text = await response.text()
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`)
    }
    return JSON.parse(text || "null")
  }

  return {
    get: (path) => sendRequest("GET", path),
    post: (path, body) => sendRequest("POST", path, body),
    put: (path, body) => sendRequest("PUT", path, body),
    patch: (path, body) => sendRequest("PATCH", path, body),
    delete: (path) => sendRequest("DELETE", path),
  }
}
