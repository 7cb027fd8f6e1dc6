import { spawn } from "node:child_process"
import { once } from "node:events"
import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import getPort from "get-port"
import { findPython } from "../scripts/findPython"
import { SERVER_DIRECTORY } from "../scripts/paths"
import { waitForServer } from "../scripts/waitForServer"

/** "upgraded" is the migrated dump of release 1.0.0. */
export type Dataset = "empty" | "seeded" | "upgraded"

export type TestServer = { apiUrl: string; stopServer(): Promise<void> }

/**
 * Starts the real server on a port, database and data directory of its own,
 * and sets TEST_API_URL.
 */
export async function startTestServer(dataset: Dataset): Promise<TestServer> {
  const port = await getPort({ host: "127.0.0.1" })
  const dataDirectory = mkdtempSync(path.join(tmpdir(), "pilotlight-"))
  const server = spawn(
    findPython(),
    ["manage.py", "serve_tests", `--port=${port}`, `--dataset=${dataset}`],
    {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        DATA_DIRECTORY: dataDirectory,
        DJANGO_SETTINGS_MODULE: "dev.e2e_settings",
      },
      // Detached from Ctrl-C, so that the server can drop its database when
      // stdin closes.
      detached: true,
      stdio: ["pipe", "inherit", "inherit"],
    }
  )
  const exit = once(server, "exit")

  const apiUrl = `http://127.0.0.1:${port}`
  await waitForServer(server, `${apiUrl}/health`)
  process.env.TEST_API_URL = apiUrl

  async function stopServer(): Promise<void> {
    server.stdin.end()
    await exit
    rmSync(dataDirectory, { recursive: true })
  }
  return { apiUrl, stopServer }
}
