import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../runner/paths';

/** Returns the absolute paths of the files that match `pattern` in a directory of the repository. */
export function listFiles(
  relativeDirectory: string,
  pattern: RegExp,
): string[] {
  const directory = path.join(ROOT_DIRECTORY, relativeDirectory);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => pattern.test(name))
    .map(name => path.join(directory, name));
}

/** Returns the absolute paths of the files in src/ that match `pattern`, except tests and their helpers. */
export function listSourceFiles(pattern: RegExp): string[] {
  return listFiles('src', pattern).filter(
    filePath =>
      !/\/tests\/|\.test\.tsx?$/.test(path.relative(ROOT_DIRECTORY, filePath)),
  );
}
