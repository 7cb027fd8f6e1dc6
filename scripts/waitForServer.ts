import type { ChildProcess } from "node:child_process"
import { setTimeout as sleep } from "node:timers/promises"

const POLL_INTERVAL_MS = 200

/** Resolves once `url` returns 2xx. Rejects on any other status, or if `server` exits. */
export async function waitForServer(
  server: ChildProcess,
  url: string
): Promise<void> {
  while (server.exitCode === null && server.signalCode === null) {
    const response = await fetch(url).catch(() => null)
    if (response?.ok) return
    if (response)
      throw new Error(
        `GET ${url} returned ${response.status}: ${await response.text()}`
      )
    await sleep(POLL_INTERVAL_MS)
  }
  throw new Error(`${server.spawnargs.join(" ")} exited before serving ${url}`)
}
