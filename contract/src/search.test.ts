import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createEntryMatcher } from './search';

const matchesName = (query, name) => createEntryMatcher({ query })({ name });

it.each([
  ['creme BRULEE', 'Crème brûlée.md'],
  ['brûlée crème', 'creme brulee.md'],
  ['strasse', 'STRAẞE.pdf'],
  ['lodz', 'Łódź.jpg'],
  ['istanbul', 'İSTANBUL.jpg'],
  ['οδος', 'ΟΔΌΣΗΜΟ.txt'],
  ['tieng viet', 'Tiếng Việt.txt'],
  ['mara’s', "Mara's notes.txt"],
  ['2026', '２０２６年.txt'],
  ['ｶﾞｲﾄﾞ', 'ガイド.pdf'],
  ['한글', '한글.txt'.normalize('NFD')],
  ['كتاب', 'كِتَاب.txt'],
])('matches the query %s to the name %s', (query, name) => {
  expect(matchesName(query, name)).toBe(true);
});

it.each([
  ['tax 2025', 'Tax 2026.pdf'],
  ['하', '한글.txt'],
  ['काम', 'कम.txt'],
])('does not match the query %s to the name %s', (query, name) => {
  expect(matchesName(query, name)).toBe(false);
});

it('matches a name to its own words in reverse order and in another normalization form', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme' })), (words) =>
      matchesName(words.toReversed().join(' ').normalize('NFD'), words.join(' ')),
    ),
  );
});
