import { readdirSync } from "node:fs"
import path from "node:path"
import { startTestServer, type TestServer } from "../testServer"

declare global {
  var testServers: TestServer[]
}

const FLOWS_DIRECTORY = path.resolve(__dirname, "../flows")

/** Starts a server for each worker that can run a flow test, since one uses one core. */
export default async function setUpRun({
  maxWorkers,
  testPathPattern,
}: {
  maxWorkers: number
  testPathPattern: string
}): Promise<void> {
  const pattern = new RegExp(testPathPattern, "i")
  const flowFileNames = readdirSync(FLOWS_DIRECTORY).filter((fileName) =>
    pattern.test(path.join(FLOWS_DIRECTORY, fileName))
  )

  globalThis.testServers = await Promise.all(
    flowFileNames.slice(0, maxWorkers).map(() => startTestServer("empty"))
  )
  for (const [index, { apiUrl }] of globalThis.testServers.entries()) {
    process.env[`TEST_API_URL_${index + 1}`] = apiUrl
  }
}
