/** The server of `npm run dev`, unless the page's `apiUrl` parameter names another. */
export const apiUrl =
  new URLSearchParams(location.search).get("apiUrl") ?? "http://127.0.0.1:8000"
