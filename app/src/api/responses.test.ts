import { AxiosError } from 'axios';
import { expect, it } from 'vitest';
import { classifyNetworkError } from './responses';

it.each([
  [
    'java.security.cert.CertPathValidatorException: Trust anchor not found.',
    'untrusted_certificate',
  ],
  ['The certificate for this server is invalid.', 'untrusted_certificate'],
  ['Could not connect to the server.', 'unreachable'],
])('classifies the system error %j as %s', (responseText, expectedCode) => {
  const error = new AxiosError('Network Error', 'ERR_NETWORK', undefined, { responseText });

  expect(classifyNetworkError(error).code).toBe(expectedCode);
});
