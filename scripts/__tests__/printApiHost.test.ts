import { execFileSync, spawnSync } from "node:child_process"

const API_URL = "https://api.example.com:8443/"

function checkApiHost(apiHost) {
  const env = {
    API_HOST: apiHost,
    API_URL,
    CONFIGURATION: "Release",
    NODE_BINARY: process.execPath,
    SRCROOT: "ios",
  }
  return spawnSync("ios/check-api-host.sh", { env }).status
}

test("the host has no scheme, port or path", () => {
  const output = execFileSync(process.execPath, ["scripts/printApiHost.js"], {
    env: { API_URL },
    encoding: "utf8",
  })

  expect(output).toBe("api.example.com\n")
})

test("an iOS release build accepts the host of API_URL", () => {
  expect(checkApiHost("api.example.com")).toBe(0)
})

test("an iOS release build fails with the host of an earlier API_URL", () => {
  expect(checkApiHost("localhost")).toBe(1)
})
