import { readdirSync } from "node:fs"
import path from "node:path"
import { startTestServer } from "../testServer"

declare global {
  var stopTestServer: (() => Promise<void>) | undefined
}

const FLOWS_DIRECTORY = path.resolve(__dirname, "../flows")

/** Starts the server if the run includes a flow test. */
export default async function setUpRun({
  testPathPattern,
}: {
  testPathPattern: string
}): Promise<void> {
  const pattern = new RegExp(testPathPattern, "i")
  const includesFlowTest = readdirSync(FLOWS_DIRECTORY, {
    encoding: "utf8",
    recursive: true,
  }).some((fileName) => pattern.test(path.join(FLOWS_DIRECTORY, fileName)))

  globalThis.stopTestServer = includesFlowTest
    ? await startTestServer("empty")
    : undefined
}
