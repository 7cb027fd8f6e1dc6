import path from "node:path"
import type { PlaywrightTestConfig } from "@playwright/test"
import dotenv from "dotenv"
import which from "which"
import { ROOT_DIRECTORY } from "../../scripts/paths"

const BROWSER_COMMANDS = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
]

dotenv.config({ path: path.join(ROOT_DIRECTORY, ".env"), quiet: true })

// Workers load this file again, and inherit the value from the main process.
process.env.TEST_RUN_ID ??= String(process.pid)

function findChromium(): string {
  const command = BROWSER_COMMANDS.find((name) =>
    which.sync(name, { nothrow: true })
  )
  if (!command)
    throw new Error("Install Chromium, or set CHROMIUM_PATH in .env")
  return which.sync(command)
}

export const baseConfig: PlaywrightTestConfig = {
  globalSetup: require.resolve("./globalSetup"),
  outputDir: path.join(ROOT_DIRECTORY, "test-results", process.env.TEST_RUN_ID),
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
    locale: "en-US",
    screenshot: "only-on-failure",
    timezoneId: "America/New_York",
    viewport: { width: 390, height: 844 },
  },
}
