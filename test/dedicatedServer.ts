import { type Dataset, startTestServer } from "./testServer"

/**
 * Starts a separate server and database for the calling test file. On the
 * shared server, a coordinator's lists include the rows of every other file and
 * platform, and a scheduler run would change them.
 */
export function setUpDedicatedServer(dataset: Dataset = "empty"): void {
  let stopServer: () => Promise<void>
  beforeAll(async () => {
    stopServer = await startTestServer(dataset)
  })
  afterAll(() => stopServer())
}
