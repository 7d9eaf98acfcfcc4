import { TimeSlicer } from '@/utils/TimeSlicer';
import { joinUri } from '@/utils/uris';
import type { SessionCore } from '../createSessionCore';
import { serializeManifest, type OfflineManifest } from './manifests';
import { deleteIfPresent, getProviderUri, writeIfChanged } from './providerStorage';

/** File ids are random, so one download rewrites about 1/256 of the published paths. */
export function getShardId(fileId: string): string {
  return fileId.slice(0, 2);
}

/** Publishes the offline copies of the files in `shardIds`, and returns whether any differed. */
export async function publishOfflineCopies(
  { platform, offlineIndex }: Pick<SessionCore, 'platform' | 'offlineIndex'>,
  shardIds: string[],
): Promise<boolean> {
  if (shardIds.length === 0) return false;
  await offlineIndex.waitUntilLoaded();
  const fileIdsByShard = new Map<string, string[]>(shardIds.map((shardId) => [shardId, []]));
  for (const { entry } of offlineIndex.listRecords())
    fileIdsByShard.get(getShardId(entry.id))?.push(entry.id);

  await platform.fileSystem.createDirectory(getProviderUri(platform, 'offline'));
  const uriPrefix = joinUri(platform.sharedDirectory, '');
  const timeSlicer = new TimeSlicer();
  const results: boolean[] = [];
  for (const [shardId, fileIds] of fileIdsByShard) {
    await timeSlicer.yieldIfDue();
    const copies: OfflineManifest['copies'] = {};
    for (const fileId of fileIds.sort()) {
      const copy = offlineIndex.getCopy(fileId);
      if (!copy) continue;
      const path = decodeURIComponent(copy.localPath.slice(uriPrefix.length));
      copies[fileId] = { revision: copy.revision, path };
    }

    const shardUri = getProviderUri(platform, 'offline', `${shardId}.json`);
    results.push(
      Object.keys(copies).length > 0
        ? await writeIfChanged(platform, shardUri, serializeManifest({ copies }))
        : await deleteIfPresent(platform, shardUri),
    );
  }
  return results.includes(true);
}
