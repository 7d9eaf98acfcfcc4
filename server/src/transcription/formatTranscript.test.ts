import { expect, it } from 'vitest';
import { formatTranscript } from './formatTranscript';

function formatSegments(...segments) {
  return formatTranscript(
    segments.map(([startSeconds, endSeconds, text]) => ({ startSeconds, endSeconds, text })),
  );
}

it('starts a paragraph after a long pause', () => {
  expect(formatSegments([0, 4, 'One.'], [4, 8, 'Two.'], [30, 30, null], [31, 35, 'Three.'])).toBe(
    'One. Two.\n\nThree.',
  );
});

it('marks speech that gave no words', () => {
  expect(formatSegments([0, 4, 'One.'], [4, 14, ''])).toBe('One. [unclear]');
});

it('ignores a short sound without words', () => {
  expect(formatSegments([0, 1, ''])).toBe('');
});

it('fails when none of the speech gave words', () => {
  expect(() => formatSegments([0, 10, ''])).toThrow("couldn't be recognized");
});
