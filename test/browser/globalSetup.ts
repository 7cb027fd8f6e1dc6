import { spawn } from "node:child_process"
import type { FullConfig } from "@playwright/test"
import getPort from "get-port"
import { ROOT_DIRECTORY } from "../../scripts/paths"
import { waitForServer } from "../../scripts/waitForServer"
import { startTestServer } from "../testServer"

/** Starts Metro until this process exits, and sets PREVIEW_URL. */
async function startMetro(): Promise<void> {
  const port = await getPort({ host: "127.0.0.1" })
  const metro = spawn(
    "node_modules/.bin/metro",
    [
      "serve",
      "--config=dev/metro.config.js",
      "--host=127.0.0.1",
      `--port=${port}`,
    ],
    { cwd: ROOT_DIRECTORY, stdio: ["ignore", "ignore", "inherit"] }
  )
  process.once("exit", () => metro.kill())

  // An uncached bundle build would exceed the test timeout.
  const origin = `http://127.0.0.1:${port}`
  await waitForServer(
    metro,
    `${origin}/dev/index.bundle?platform=web&dev=false&minify=false`
  )
  process.env.PREVIEW_URL = `${origin}/preview`
}

/** Resolves to the function that Playwright calls after the run. */
export default async function setUpRun({
  metadata,
}: FullConfig): Promise<() => Promise<void>> {
  const [server] = await Promise.all([
    startTestServer(metadata.isSeeded ? "seeded" : "empty"),
    process.env.PREVIEW_URL || startMetro(),
  ])
  return server.stopServer
}
