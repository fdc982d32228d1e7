import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../runner/paths';

/** Returns the absolute paths of the files in src/ that match `pattern`, except tests. */
export function listSourceFiles(pattern: RegExp): string[] {
  const sourceDirectory = path.join(ROOT_DIRECTORY, 'src');
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter(name => pattern.test(name) && !/\.test\.tsx?$/.test(name))
    .map(name => path.join(sourceDirectory, name));
}
