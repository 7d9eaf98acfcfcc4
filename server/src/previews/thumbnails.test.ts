import { readFixture } from '@hayloft/dev/testing/fixtures';
import { fetchSignedUrl } from '@hayloft/dev/testing/previews';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import sharp from 'sharp';
import { expect, it } from 'vitest';

const user = await createTestUser(await setUpTestServer());

/** Like the "rotated" fixtures: stored with red left of blue, and displayed with red on top. */
const ROTATED_JPEG = await sharp({
  create: { width: 64, height: 64, channels: 3, background: 'red' },
})
  .extend({ right: 64, background: 'blue' })
  .withMetadata({ orientation: 6 })
  .jpeg()
  .toBuffer();

async function getThumbnail(name, content) {
  const file = await user.createFile(name, { content });
  return user.http.get(`/files/${file.id}/thumbnail`, { responseType: 'arraybuffer' });
}

async function readQuadrantColors(image) {
  const pixels = await sharp(image).resize(2, 2, { fit: 'fill' }).raw().toBuffer();
  return [0, 3, 6, 9].map((offset) => (pixels[offset] > pixels[offset + 2] ? 'red' : 'blue'));
}

it.each([
  ['a JPEG photo', 'photo.JPG', ROTATED_JPEG],
  ['a HEIC photo', 'photo.HEIC', readFixture('preview/rotated.heic')],
  ['a HEIC photo that is named .jpg', 'export.jpg', readFixture('preview/rotated.heic')],
  ['a JPEG photo that is named .heic', 'export.heic', ROTATED_JPEG],
  ['a video', 'clip.mov', readFixture('preview/rotated.mov')],
])('turns %s upright', async (_description, name, content) => {
  const { data } = await getThumbnail(name, content);

  expect(await readQuadrantColors(data)).toEqual(['red', 'red', 'blue', 'blue']);
});

it.each([
  ['lease.pdf', readFixture('preview/lease.pdf')],
  ['prices.csv', 'Hay & <straw>,12\nOats\u0007,7'],
])('draws the text of %s', async (name, content) => {
  const { data } = await getThumbnail(name, content);

  const [{ min, mean }] = (await sharp(data).stats()).channels;
  expect(min).toBeLessThan(100);
  expect(mean).toBeGreaterThan(200);
});

it.each(['photo.jpg', 'photo.heic', 'clip.mp4', 'scan.pdf', 'report.docx'])(
  'answers 422 for a damaged %s',
  async (name) => {
    expect((await getThumbnail(name, 'random text')).status).toBe(422);
  },
);

it('does not decode an SVG file that is named .png', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>';

  expect((await getThumbnail('drawing.png', svg)).status).toBe(422);
});

it("serves the thumbnail of a file in the owner's trash", async () => {
  const file = await user.createFile('old.jpg', { content: ROTATED_JPEG });

  await user.trashEntry(file.id);

  expect((await user.http.get(`/files/${file.id}/thumbnail`)).status).toBe(200);
});

it('previews a HEIC photo as a full-size JPEG', async () => {
  const file = await user.createFile('a.heic', { content: readFixture('preview/rotated.heic') });

  const response = await fetch(await fetchSignedUrl(user, file.id));

  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
    format: 'jpeg',
    width: 64,
    height: 128,
  });
});
