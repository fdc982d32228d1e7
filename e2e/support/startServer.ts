import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { SERVER_DIRECTORY } from '../../dev/runner/paths';
import { getServerPython } from '../../dev/runner/serverPython';

export interface TestServer {
  url: string;
  stop(): Promise<void>;
}

/**
 * Starts a server with its own database, media directory and port, and exports
 * its address to child processes as MORTISE_SERVER_URL.
 */
export async function startServer({
  withDemoData,
}: {
  withDemoData: boolean;
}): Promise<TestServer> {
  const serverProcess = spawn(
    getServerPython(),
    ['-m', 'dev', 'serve-throwaway', ...(withDemoData ? ['--demo-data'] : [])],
    { cwd: SERVER_DIRECTORY, stdio: ['pipe', 'pipe', 'inherit'] },
  );
  const exit = once(serverProcess, 'exit');
  const outputLines = createInterface({ input: serverProcess.stdout });

  const [url]: string[] = await Promise.race([
    once(outputLines, 'line'),
    exit.then(([exitCode]) => {
      throw new Error(`The test server exited with code ${exitCode}.`);
    }),
  ]);
  process.env.MORTISE_SERVER_URL = url;

  return {
    url,
    async stop() {
      // The server cleans up when its stdin closes, which also happens if this process is killed.
      serverProcess.stdin.end();
      await exit;
    },
  };
}

export function getServerUrl(): string {
  const url = process.env.MORTISE_SERVER_URL;
  if (!url) {
    throw new Error(
      'MORTISE_SERVER_URL is not set. Only tests under e2e/ have a server.',
    );
  }
  return url;
}
