export default async function tearDownRun(): Promise<void> {
  await Promise.all(globalThis.testServers.map((server) => server.stopServer()))
}
