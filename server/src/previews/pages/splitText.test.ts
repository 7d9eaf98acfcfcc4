import fc from 'fast-check';
import { expect, it } from 'vitest';
import { splitText } from './splitText';

const longText = fc
  .array(fc.tuple(fc.constantFrom('a', '\n', 'line\r\n', '🌾'), fc.nat(30_000)), { maxLength: 4 })
  .map((runs) => runs.map(([unit, count]) => unit.repeat(count)).join(''));

it('preserves the text when each part is stored as UTF-8', () => {
  fc.assert(
    fc.property(longText, (text) => {
      const storedParts = splitText(text).map((part) => Buffer.from(part).toString());
      return storedParts.join('') === text;
    }),
  );
});

it('ends each part at a line break', () => {
  const parts = splitText('a line of text\n'.repeat(3000));

  expect(parts.map((part) => part.at(-1))).toEqual(['\n', '\n', '\n']);
});
