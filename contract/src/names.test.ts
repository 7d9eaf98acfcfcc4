import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addNameSuffix, getNameError, getNameKey } from './names';

it.each(['a', 'Übersicht 2027.txt', '.profile', '写真', '😀'.repeat(255)])(
  'accepts the name %s',
  (name) => {
    expect(getNameError(name)).toBeNull();
  },
);

it.each(['', '  ', '.', '..', 'a'.repeat(256), 'a\nb', 'a\0b', '\ud800', ...'/\\:*?"<>|'])(
  'rejects the name %j',
  (name) => {
    expect(getNameError(name)).toEqual(expect.any(String));
  },
);

it('gives one key to names that differ only in case or composition', () => {
  expect(getNameKey('CAFE\u0301')).toBe(getNameKey('caf\u00e9'));
});

it.each([
  ['report.docx', false, 'report (1).docx'],
  ['.profile', false, '.profile (1)'],
  ['v1.2', true, 'v1.2 (1)'],
])('adds a suffix to %s', (name, isFolder, expectedName) => {
  expect(addNameSuffix({ name, isFolder }, ' (1)')).toBe(expectedName);
});

it('keeps any valid name valid when it adds a suffix', () => {
  const validName = fc
    .string({ unit: 'binary', minLength: 1, maxLength: 255, size: 'max' })
    .map((name) => name.normalize('NFC'))
    .filter((name) => !getNameError(name));

  fc.assert(
    fc.property(validName, fc.boolean(), (name, isFolder) => {
      expect(getNameError(addNameSuffix({ name, isFolder }, ' (12)'))).toBeNull();
    }),
  );
});
