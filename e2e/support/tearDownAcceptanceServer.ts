export default async function tearDownAcceptanceServer() {
  await globalThis.acceptanceServer.stop();
}
