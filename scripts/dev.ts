// Prepares the database, then runs the server and Metro until Ctrl-C.
// Arguments go to `manage.py prepare_database`, for example --no-seed.
import { type ChildProcess, spawnSync } from "node:child_process"

import concurrently, { type Command } from "concurrently"
import dotenv from "dotenv"

import { findPython } from "./findPython"
import { SERVER_DIRECTORY } from "./paths"
import { waitForServer } from "./waitForServer"

const API_PORT = 8000
const METRO_PORT = 8081
const API_URL = `http://127.0.0.1:${API_PORT}`
const PREVIEW_URL = `http://127.0.0.1:${METRO_PORT}/preview`

async function printAddressesWhenReady([
  server,
  metro,
]: Command[]): Promise<void> {
  await waitForServer(server!.process as ChildProcess, `${API_URL}/health`)
  await waitForServer(metro!.process as ChildProcess, PREVIEW_URL)
  console.log(`
  Preview  ${PREVIEW_URL}
  API      ${API_URL}
  Logins   dev/accounts.json
`)
}

async function main(): Promise<void> {
  dotenv.config({ quiet: true })
  process.env.DJANGO_SETTINGS_MODULE = "dev.settings"
  process.env.PYTHONUNBUFFERED = "1"
  const host = process.env.DEV_HOST ?? "127.0.0.1"
  const python = findPython()

  const prepareResult = spawnSync(
    python,
    ["manage.py", "prepare_database", ...process.argv.slice(2)],
    { cwd: SERVER_DIRECTORY, stdio: "inherit" }
  )
  if (prepareResult.status !== 0) {
    process.exit(1)
  }

  const { commands, result } = concurrently(
    [
      {
        name: "server",
        command: `"${python}" -m uvicorn dev.asgi:application --host ${host} --port ${API_PORT} --reload --log-level warning --timeout-graceful-shutdown 2`,
        cwd: SERVER_DIRECTORY,
      },
      {
        name: "metro",
        command: `react-native start --config dev/metro.config.js --host ${host} --port ${METRO_PORT} --no-interactive`,
      },
    ],
    { killOthersOn: ["success", "failure"], prefixColors: ["red", "blue"] }
  )
  // A failed process prints its own error.
  const [outcome] = await Promise.allSettled([
    result,
    printAddressesWhenReady(commands),
  ])
  process.exitCode = outcome.status === "fulfilled" ? 0 : 1
}

main().catch((error: Error) => {
  console.error(error.message)
  process.exit(1)
})
