import type { Platform } from '@/platform/Platform';
import { joinUri } from '@/utils/uris';

/** Returns an unused URI in `stagingDirectory`, which the system can delete when space is low. */
export async function createStagingUri(
  platform: Pick<Platform, 'createUuid' | 'fileSystem'>,
  stagingDirectory: string,
): Promise<string> {
  await platform.fileSystem.createDirectory(stagingDirectory);
  return joinUri(stagingDirectory, platform.createUuid());
}
