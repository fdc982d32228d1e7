import path from 'node:path';
import type { InlineConfig } from 'vite';
import { ROOT_DIRECTORY } from '../../../dev/runner/paths';
import { startServer } from '../startServer';

const VITE_CONFIG: InlineConfig = {
  configFile: path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mts'),
  logLevel: 'error',
  build: { minify: false, reportCompressedSize: false },
  preview: { port: 0 },
};

/**
 * Serves a fresh build of the preview and a test server with demo data, exports
 * MORTISE_PREVIEW_URL, and returns a function that stops both.
 */
export default async function startPreview() {
  const vite = await import('vite');
  const [server] = await Promise.all([
    startServer({ withDemoData: true }),
    vite.build(VITE_CONFIG),
  ]);
  const previewServer = await vite.preview(VITE_CONFIG);
  process.env.MORTISE_PREVIEW_URL = previewServer.resolvedUrls?.local[0];

  return async function stopPreview() {
    await Promise.all([previewServer.close(), server.stop()]);
  };
}
