import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import packageManifest from '../../package.json';
import { ROOT_DIRECTORY } from '../runner/paths';
import { runScript } from '../runner/runScript';

const PLATFORMS = ['ios', 'android'] as const;
type PerPlatform = Partial<Record<(typeof PLATFORMS)[number], object | null>>;

/** The output of `react-native config`, which CocoaPods and Gradle read. */
interface AutolinkingConfig {
  project: PerPlatform;
  dependencies: Record<string, { platforms: PerPlatform } | undefined>;
}

function hasNativeCode(packageName: string): boolean {
  return ['build.gradle', 'build.gradle.kts'].some(fileName =>
    existsSync(
      path.join(
        ROOT_DIRECTORY,
        'node_modules',
        packageName,
        'android',
        fileName,
      ),
    ),
  );
}

void runScript(() => {
  const config: AutolinkingConfig = JSON.parse(
    execFileSync('react-native', ['config'], {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
    }),
  );
  const nativePackages = Object.keys(packageManifest.dependencies).filter(
    hasNativeCode,
  );

  for (const platform of PLATFORMS) {
    if (!config.project[platform]) {
      throw new Error(`Autolinking found no ${platform} project.`);
    }
    const unlinkedPackages = nativePackages.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinkedPackages.length > 0) {
      throw new Error(
        `Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`,
      );
    }
  }
  console.log(`${nativePackages.length} native packages are autolinked`);
});
