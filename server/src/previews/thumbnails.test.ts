import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import sharp from 'sharp';
import { expect, it } from 'vitest';

const server = await setUpTestServer();

async function getThumbnail(name, content) {
  const user = await createTestUser(server);
  const file = await user.createFile(name, { content });
  return user.http.get(`/files/${file.id}/thumbnail`, { responseType: 'arraybuffer' });
}

it('applies the EXIF orientation', async () => {
  const photo = await sharp({ create: { width: 300, height: 100, channels: 3, background: 'red' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const { data } = await getThumbnail('photo.JPG', photo);

  expect(await sharp(data).metadata()).toMatchObject({ format: 'jpeg', width: 100, height: 300 });
});

it('answers 422 for a damaged image', async () => {
  expect((await getThumbnail('photo.jpg', 'not an image')).status).toBe(422);
});
