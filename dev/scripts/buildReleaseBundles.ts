import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../runner/paths';
import { runScript } from '../runner/runScript';

const MAX_BYTECODE_SIZE_BYTES = 8_000_000;
const NON_RELEASE_DIRECTORIES = ['dev', 'e2e', 'test-support'];
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function assertNoDevModules(sourceMapPath: string) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const devModules = sources
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source => NON_RELEASE_DIRECTORIES.includes(source.split('/')[0]));
  if (devModules.length > 0) {
    throw new Error(
      `The release bundle contains dev modules: ${devModules.join(', ')}`,
    );
  }
}

/** NativeWind injects its rules through Metro, which no test exercises. */
function assertStylesAreBundled(bundlePath: string) {
  if (!readFileSync(bundlePath, 'utf8').includes('"Inter-Regular"')) {
    throw new Error(`${bundlePath} lacks the styles compiled from global.css.`);
  }
}

function buildReleaseBundle(platform: 'ios' | 'android') {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  // As in Xcode and Gradle builds, Hermes optimises in place of the minifier.
  execFileSync(
    'react-native',
    [
      ...['bundle', '--entry-file', 'index.js', '--platform', platform],
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--assets-dest', outputDirectory],
      ...['--sourcemap-output', sourceMapPath],
    ],
    { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  assertNoDevModules(sourceMapPath);
  assertStylesAreBundled(bundlePath);

  execFileSync(
    HERMESC_PATH,
    [
      ...['-emit-binary', '-O', '-w', '-output-source-map'],
      ...['-out', bytecodePath, bundlePath],
    ],
    { stdio: 'inherit' },
  );
  const sizeBytes = statSync(bytecodePath).size;
  if (sizeBytes > MAX_BYTECODE_SIZE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${sizeBytes} bytes; the limit is ${MAX_BYTECODE_SIZE_BYTES}.`,
    );
  }
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode`);
}

void runScript(() => {
  buildReleaseBundle('ios');
  buildReleaseBundle('android');
});
