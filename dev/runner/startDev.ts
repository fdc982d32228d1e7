import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { printSummary, type DevPorts } from './printSummary';
import { runScript } from './runScript';
import { getServerPython } from './serverPython';

const ports: DevPorts = {
  api: Number(process.env.PORT ?? 8710),
  preview: Number(process.env.PREVIEW_PORT ?? 8711),
  metro: Number(process.env.RCT_METRO_PORT ?? 8081),
};

function startProcesses(python: string) {
  return concurrently(
    [
      {
        name: 'api',
        command: `"${python}" -m dev serve`,
        cwd: SERVER_DIRECTORY,
        env: { PORT: String(ports.api) },
      },
      {
        name: 'worker',
        command: `"${python}" -m dev.worker`,
        cwd: SERVER_DIRECTORY,
      },
      {
        name: 'metro',
        command: `react-native start --no-interactive --port ${ports.metro}`,
      },
      {
        name: 'preview',
        command: `vite -c dev/preview/vite.config.mts --port ${ports.preview} --strictPort --logLevel warn`,
        env: { VITE_SERVER_URL: `http://127.0.0.1:${ports.api}` },
      },
    ],
    { cwd: ROOT_DIRECTORY, killOthersOn: ['failure'], prefixColors: 'auto' },
  );
}

void runScript(async () => {
  const python = getServerPython();
  const { status } = spawnSync(python, ['-m', 'dev', 'prepare'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) {
    // `dev prepare` has printed the cause and its remedy.
    process.exit(1);
  }

  // concurrently forwards Ctrl-C to every process, and resolves when all have exited.
  void startProcesses(python).result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
  await printSummary(ports);
});
