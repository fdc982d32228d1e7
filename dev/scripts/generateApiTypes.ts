import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { copyFileSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  BUILD_DIRECTORY,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from '../runner/paths';
import { runScript } from '../runner/runScript';
import { getServerPython } from '../runner/serverPython';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'generated');
const GENERATED_FILES = [
  'server/openapi.json',
  'src/shared/infrastructure/api/schema.generated.ts',
].map(name => ({
  name,
  committedPath: path.join(ROOT_DIRECTORY, name),
  outputPath: path.join(OUTPUT_DIRECTORY, path.basename(name)),
}));

function generateFiles() {
  const [specification, apiTypes] = GENERATED_FILES;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync(
    getServerPython(),
    [
      ...['-m', 'flask', '--app', 'mortise', 'openapi', 'write'],
      ...['--format=json', specification.outputPath],
    ],
    {
      cwd: SERVER_DIRECTORY,
      stdio: 'inherit',
      // create_app requires these settings, although this command uses none of them.
      env: {
        ...process.env,
        DATABASE_URL: 'postgresql:///unused',
        SECRET_KEY: randomBytes(32).toString('hex'),
        MEDIA_DIRECTORY: OUTPUT_DIRECTORY,
      },
    },
  );
  execFileSync('openapi-typescript', [
    specification.outputPath,
    '--default-non-nullable=false',
    ...['--output', apiTypes.outputPath],
  ]);
}

function assertCommittedFilesAreCurrent() {
  const staleNames = GENERATED_FILES.filter(
    ({ committedPath, outputPath }) =>
      !readFileSync(committedPath).equals(readFileSync(outputPath)),
  ).map(({ name }) => name);
  if (staleNames.length > 0) {
    throw new Error(
      `Stale generated files: ${staleNames.join(', ')}. Run: npm run generate`,
    );
  }
}

void runScript(() => {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  generateFiles();
  if (values.check) {
    assertCommittedFilesAreCurrent();
    return;
  }
  for (const { outputPath, committedPath } of GENERATED_FILES) {
    copyFileSync(outputPath, committedPath);
  }
});
