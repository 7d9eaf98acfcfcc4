import { readFileSync } from 'node:fs';
import path from 'node:path';

/** `relativePath` is below `dev/fixtures`. All scripts run in the repository's root. */
export function getFixturePath(relativePath: string): string {
  return path.resolve('dev/fixtures', relativePath);
}

export function readFixture(relativePath: string): Buffer {
  return readFileSync(getFixturePath(relativePath));
}
