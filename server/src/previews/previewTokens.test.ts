import fc from 'fast-check';
import { expect, it } from 'vitest';
import { signPreviewToken, verifyPreviewToken } from './previewTokens';

const HOUR_MS = 3_600_000;
const NOW_MS = Date.parse('2027-01-07T10:59:00Z');
const CLAIMS = { principal: { type: 'session', id: 'a' }, fileId: 'b', revision: 'c' };
const token = signPreviewToken(CLAIMS, 'secret', NOW_MS);

it('returns the claims for 11 hours', () => {
  expect(verifyPreviewToken(token, 'secret', NOW_MS + 11 * HOUR_MS)).toMatchObject(CLAIMS);
});

it('rejects the token after 12 hours', () => {
  expect(() => verifyPreviewToken(token, 'secret', NOW_MS + 12 * HOUR_MS)).toThrow('expired');
});

it('rejects a token of another server', () => {
  expect(() => verifyPreviewToken(token, 'other secret', NOW_MS)).toThrow('expired');
});

it('rejects the token when any character changes', () => {
  const character = fc.string({ minLength: 1, maxLength: 1 });
  fc.assert(
    fc.property(fc.nat(token.length - 1), character, (index, replacement) => {
      fc.pre(token[index] !== replacement);
      const alteredToken = token.slice(0, index) + replacement + token.slice(index + 1);
      expect(() => verifyPreviewToken(alteredToken, 'secret', NOW_MS)).toThrow('expired');
    }),
  );
});
