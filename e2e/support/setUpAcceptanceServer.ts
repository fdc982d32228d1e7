import { startServer, type TestServer } from './startServer';

declare global {
  /** Jest passes nothing from globalSetup to globalTeardown except globals. */
  // eslint-disable-next-line no-var
  var acceptanceServer: TestServer;
}

export default async function setUpAcceptanceServer() {
  globalThis.acceptanceServer = await startServer({ withDemoData: false });
}
