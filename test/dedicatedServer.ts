import { startTestServer } from "./testServer"

/**
 * Gives the calling test file a server and database of its own. On the shared
 * one, a coordinator's lists also hold the rows of every other file and platform.
 */
export function setUpDedicatedServer(): void {
  let stopServer: () => Promise<void>
  beforeAll(async () => {
    stopServer = await startTestServer({ isSeeded: false })
  })
  afterAll(() => stopServer())
}
