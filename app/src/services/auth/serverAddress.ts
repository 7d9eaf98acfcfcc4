import { UserFacingError } from '@/utils/errors';

const INVALID_ADDRESS_MESSAGE = 'Enter an address like nas.example.com';

/** Returns the base URL for a typed address: HTTPS by default, sub-path kept, no trailing slash. */
export function parseServerAddress(typedAddress: string, allowsHttp: boolean): string {
  const address = typedAddress.trim();
  let url: URL;
  try {
    url = new URL(address.includes('://') ? address : `https://${address}`);
  } catch {
    throw new UserFacingError(INVALID_ADDRESS_MESSAGE);
  }

  if (!['http:', 'https:'].includes(url.protocol) || url.username || url.password)
    throw new UserFacingError(INVALID_ADDRESS_MESSAGE);
  if (url.protocol === 'http:' && !allowsHttp) {
    throw new UserFacingError(
      'Hayloft needs a secure connection. Use the address that starts with https://',
    );
  }
  // Expo's URL implementation does not lower-case the host.
  return url.origin.toLowerCase() + url.pathname.replace(/\/+$/, '');
}
