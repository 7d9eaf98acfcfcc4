import { expect, it } from 'vitest';
import { isSupportedVersion } from './version';

it.each(['3.5', '3.5.0', '3.10.0', '4', '3.5-beta'])('accepts version %s', (version) => {
  expect(isSupportedVersion(version)).toBe(true);
});

it.each(['3.4', '3.4.99', '2.9', '3', '', 'unknown'])('rejects version %j', (version) => {
  expect(isSupportedVersion(version)).toBe(false);
});
