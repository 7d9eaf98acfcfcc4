import { ApiClient } from '@/api/ApiClient';
import { isSessionError } from '@/api/ApiError';
import { revokeToken } from '@/api/auth';
import type { Platform } from '@/platform/Platform';

const STORAGE_KEY = 'v1.pendingRevocations';
/** Keeps the value below the 2 KB that every version of the Keychain accepts. */
const MAX_PENDING_COUNT = 5;

type RevocationPlatform = Pick<Platform, 'clock' | 'secureStorage'>;

interface Revocation {
  serverUrl: string;
  token: string;
}

/** Revokes the token or, when the server does not confirm it, keeps it for `retryRevocations`. */
export async function requestRevocation(
  platform: RevocationPlatform,
  revocation: Revocation,
): Promise<void> {
  if (await sendRevocation(platform, revocation)) return;
  await saveRevocations(platform, [...(await readRevocations(platform)), revocation]);
}

export async function retryRevocations(platform: RevocationPlatform): Promise<void> {
  for (const revocation of await readRevocations(platform)) {
    if (!(await sendRevocation(platform, revocation))) continue;
    const revocations = await readRevocations(platform);
    await saveRevocations(
      platform,
      revocations.filter(({ token }) => token !== revocation.token),
    );
  }
}

/** Returns true when the token is no longer valid. */
function sendRevocation({ clock }: RevocationPlatform, revocation: Revocation): Promise<boolean> {
  return revokeToken(new ApiClient({ ...revocation, clock })).then(() => true, isSessionError);
}

async function readRevocations({ secureStorage }: RevocationPlatform): Promise<Revocation[]> {
  return JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? '[]') as Revocation[];
}

function saveRevocations(
  { secureStorage }: RevocationPlatform,
  revocations: Revocation[],
): Promise<void> {
  return revocations.length === 0
    ? secureStorage.removeItem(STORAGE_KEY)
    : secureStorage.setItem(STORAGE_KEY, JSON.stringify(revocations.slice(-MAX_PENDING_COUNT)));
}
