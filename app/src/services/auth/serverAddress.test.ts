import { expect, it } from 'vitest';
import { parseServerAddress } from './serverAddress';

it.each([
  [' NAS.example.test ', 'https://nas.example.test'],
  ['nas.example.test:5001', 'https://nas.example.test:5001'],
  ['HTTPS://nas.example.test/', 'https://nas.example.test'],
  ['nas.example.test/Drive/', 'https://nas.example.test/Drive'],
  ['[2001:db8::1]:8443', 'https://[2001:db8::1]:8443'],
])('reads %j as %s', (address, expectedUrl) => {
  expect(parseServerAddress(address, false)).toBe(expectedUrl);
});

it.each(['', 'my nas', 'ftp://nas.example.test', 'user:secret@nas.example.test'])(
  'rejects %j',
  (address) => {
    expect(() => parseServerAddress(address, true)).toThrow('Enter an address like');
  },
);

it('rejects HTTP in a release build', () => {
  expect(() => parseServerAddress('http://nas.example.test', false)).toThrow('secure connection');
});
