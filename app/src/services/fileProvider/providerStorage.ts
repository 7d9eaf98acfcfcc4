import type { Platform } from '@/platform/Platform';
import { logError } from '@/utils/errors';
import { joinUri } from '@/utils/uris';

type ProviderPlatform = Pick<Platform, 'sharedDirectory' | 'fileSystem' | 'fileProvider'>;

export const STATE_FILE_NAME = 'state.json';

/** Returns the URI of a published file or directory. The native providers use the same names. */
export function getProviderUri(
  { sharedDirectory }: Pick<Platform, 'sharedDirectory'>,
  ...names: string[]
): string {
  return joinUri(sharedDirectory, 'provider', ...names);
}

/** Returns false, without writing, when the file already holds `text`. */
export async function writeIfChanged(
  { fileSystem, fileProvider }: ProviderPlatform,
  uri: string,
  text: string,
): Promise<boolean> {
  const fileExists = (await fileSystem.getFileSize(uri)) !== null;
  if (fileExists && (await fileSystem.readText(uri)) === text) return false;
  await fileProvider.writeTextAtomically(uri, text);
  return true;
}

/** Returns false when the file was missing. */
export async function deleteIfPresent(
  { fileSystem }: ProviderPlatform,
  uri: string,
): Promise<boolean> {
  if ((await fileSystem.getFileSize(uri)) === null) return false;
  await fileSystem.deleteFile(uri);
  return true;
}

/** Withdraws the drive from the system file browser. The session must have ended. */
export async function deleteProviderData(platform: ProviderPlatform): Promise<void> {
  const { fileSystem, fileProvider } = platform;
  // A provider without a state is locked, so a crash after this line exposes nothing.
  await fileSystem.deleteFile(getProviderUri(platform, STATE_FILE_NAME));
  await fileProvider.deleteCredentials();
  await fileSystem.deleteDirectory(getProviderUri(platform));
  // A locked provider evicts its copies by itself, so a failure here must not block a sign-out.
  await fileProvider.evictCopies().catch(logError);
  await fileProvider.signalChange().catch(logError);
}
