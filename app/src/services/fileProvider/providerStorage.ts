import type { Platform } from '@/platform/Platform';
import { joinUri } from '@/utils/uris';

type ProviderPlatform = Pick<Platform, 'sharedDirectory' | 'fileSystem' | 'fileProvider'>;

/** Returns the URI of a published file or directory. The native providers use the same names. */
export function getProviderUri(
  { sharedDirectory }: Pick<Platform, 'sharedDirectory'>,
  ...names: string[]
): string {
  return joinUri(sharedDirectory, 'provider', ...names);
}

/** Withdraws the drive from the system file browser. The session must have ended. */
export async function deleteProviderData(platform: ProviderPlatform): Promise<void> {
  const { fileSystem, fileProvider } = platform;
  // A provider without a state is locked, so a crash after this line exposes nothing.
  await fileSystem.deleteFile(getProviderUri(platform, 'state.json'));
  await fileProvider.deleteCredentials();
  await fileSystem.deleteDirectory(getProviderUri(platform));
  await fileProvider.evictCopies();
  await fileProvider.signalChange();
}
