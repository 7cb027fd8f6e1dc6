/** The page's `apiUrl` parameter, or by default the server of `npm run dev`. */
export const apiUrl =
  new URLSearchParams(location.search).get("apiUrl") ?? "http://127.0.0.1:8000"
