import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { fetchDevLogins } from './devLogins';

export interface DevPorts {
  api: number;
  preview: number;
  metro: number;
}

const POLL_INTERVAL_MS = 300;

async function waitUntilListening(url: string) {
  while (!(await fetch(url).catch(() => null))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

function getLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

/** Prints the addresses and test logins once every process accepts connections. */
export async function printSummary(ports: DevPorts) {
  const apiUrl = `http://127.0.0.1:${ports.api}`;
  const previewUrl = `http://127.0.0.1:${ports.preview}`;
  const metroUrl = `http://localhost:${ports.metro}`;
  await Promise.all(
    [`${apiUrl}/health`, previewUrl, `${metroUrl}/status`].map(
      waitUntilListening,
    ),
  );
  const logins = await fetchDevLogins(apiUrl);

  const lines = [
    '',
    'Mortise is running. Press Ctrl-C to stop it.',
    '',
    `  Preview           ${previewUrl}`,
    `  API               ${apiUrl}`,
    ...getLanAddresses().map(
      address => `  API from a phone  http://${address}:${ports.api}`,
    ),
    `  Metro             ${metroUrl}`,
    '',
    'Test logins. The sign-in code appears in this log and beside the preview.',
    '',
    ...logins.map(
      ({ phone, roles, displayName }) =>
        `  ${phone}  ${roles.join(', ').padEnd(20)}  ${displayName}`,
    ),
    '',
  ];
  console.log(lines.join('\n'));
}
