import { createFakePlatform } from '@hayloft/dev/fakes/createFakePlatform';
import { expect, it } from 'vitest';
import { VideoThumbnailCache } from './VideoThumbnailCache';

const STAGING_URI = 'file:///cache/account/staging';

async function createCache(videoContent) {
  const platform = createFakePlatform();
  await platform.fileSystem.createDirectory(STAGING_URI);
  return {
    fileSystem: platform.fileSystem,
    videoUri: platform.fileSystem.writeTemporaryFile(Buffer.from(videoContent)),
    cache: new VideoThumbnailCache({ platform, directories: { staging: STAGING_URI } }),
  };
}

it("writes one thumbnail per video, inside the account's directory", async () => {
  const { cache, videoUri, fileSystem } = await createCache('video');

  await Promise.all([cache.getThumbnailUri(videoUri), cache.getThumbnailUri(videoUri)]);

  expect([...fileSystem.files.keys()]).toEqual([videoUri, expect.stringContaining(STAGING_URI)]);
});

it('returns null for a video that the phone cannot decode', async () => {
  const { cache, videoUri } = await createCache('');

  expect(await cache.getThumbnailUri(videoUri)).toBeNull();
});
