import { existsSync } from 'node:fs';
import path from 'node:path';
import { SERVER_DIRECTORY } from './paths';

/** Returns the interpreter of the server's virtualenv, and throws if there is none. */
export function getServerPython(): string {
  const executablePath = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!existsSync(executablePath)) {
    throw new Error(
      "The server's packages are not installed. Run: poetry -C server install",
    );
  }
  return executablePath;
}
