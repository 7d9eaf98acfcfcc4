import { expect, it } from 'vitest';
import { findConflictPath } from './syncNames';

const NOW_MS = new Date(2027, 0, 7, 23, 30).getTime();

it.each([
  ['file', 'docs/notes.txt', 'docs/notes (conflict 2027-01-07).txt'],
  ['file', '.profile', '.profile (conflict 2027-01-07)'],
  ['directory', 'v1.2', 'v1.2 (conflict 2027-01-07)'],
  ['file', `${'語'.repeat(83)}.txt`, `${'語'.repeat(76)} (conflict 2027-01-07).txt`],
])('names the conflict copy of the %s %s', async (type, path, expectedPath) => {
  expect(await findConflictPath({ type, path }, NOW_MS, () => false)).toBe(expectedPath);
});

it('numbers a second conflict copy of the same day', async () => {
  const isPathTaken = (path) => path === 'notes (conflict 2027-01-07).txt';

  const conflictPath = await findConflictPath(
    { type: 'file', path: 'notes.txt' },
    NOW_MS,
    isPathTaken,
  );

  expect(conflictPath).toBe('notes (conflict 2027-01-07) (1).txt');
});
