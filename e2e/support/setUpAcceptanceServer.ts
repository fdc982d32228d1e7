import { startServer, type TestServer } from './startServer';

declare global {
  /** Jest passes nothing from globalSetup to globalTeardown except globals. */
  var acceptanceServer: TestServer;
}

export default async function setUpAcceptanceServer() {
  globalThis.acceptanceServer = await startServer({ withDemoData: false });
}
