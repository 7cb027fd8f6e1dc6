import { type Dataset, startTestServer, type TestServer } from "./testServer"

/**
 * Starts a separate server and database for the calling test file. On the
 * shared server, a coordinator's lists include the rows of every other file and
 * platform, and a scheduler run would change them.
 */
export function setUpDedicatedServer(dataset: Dataset = "empty"): void {
  let server: TestServer
  beforeAll(async () => {
    server = await startTestServer(dataset)
  })
  afterAll(() => server.stopServer())
}
