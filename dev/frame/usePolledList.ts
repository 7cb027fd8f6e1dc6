import { useEffect, useState } from "react"
import { apiUrl } from "../apiUrl"
import { createJsonClient } from "../jsonClient"

const POLL_INTERVAL_MS = 3_000

/** Returns the latest response of `GET path`, or no items for a null `path`. */
export function usePolledList<Item>(path: string | null): Item[] {
  const [response, setResponse] = useState<{ path: string; items: Item[] }>()

  useEffect(() => {
    if (path === null) return
    const fetchItems = () =>
      createJsonClient(apiUrl)
        .get<Item[]>(path)
        .then(
          (items) => setResponse({ path, items }),
          // The server restarts on every edit, so a failure only skips one poll.
          () => {}
        )
    fetchItems()
    const interval = setInterval(fetchItems, POLL_INTERVAL_MS)
    return () => clearInterval(interval)
  }, [path])

  return response?.path === path ? response.items : []
}
