import { fetchSignedUrl, getPageResourceUrl } from '@hayloft/dev/testing/previews';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { describe, expect, it } from 'vitest';
import { createPreviewUrl } from './previewService';

const server = await setUpTestServer();

async function createSignedFile(name = 'song.mp3') {
  const user = await createTestUser(server);
  const file = await user.createFile(name, { content: '0123456789' });
  return { user, file, url: await fetchSignedUrl(user, file.id) };
}

async function fetchStatus(url) {
  return (await fetch(url)).status;
}

it('streams a byte range without an Authorization header', async () => {
  const { url } = await createSignedFile();

  const response = await fetch(url, { headers: { Range: 'bytes=4-6' } });

  expect(response.status).toBe(206);
  expect(response.headers.get('content-type')).toBe('audio/mpeg');
  expect(await response.text()).toBe('456');
});

it('keeps streaming the signed revision after the content is replaced', async () => {
  const { user, file, url } = await createSignedFile();

  await user.replaceContent(file, 'new recording');

  expect(await (await fetch(url)).text()).toBe('0123456789');
});

it('answers 422 for a type without a preview', async () => {
  const user = await createTestUser(server);
  const file = await user.createFile('backup.zip');

  expect((await user.http.get(`/files/${file.id}/preview`)).status).toBe(422);
});

it.each(['page', 'parts/0', 'page-images/0', 'media'])(
  'refuses %s after sign-out',
  async (path) => {
    const { user, url } = await createSignedFile('notes.txt');

    await user.http.post('/auth/logout', {});

    expect(await fetchStatus(getPageResourceUrl(url, path))).toBe(401);
  },
);

it('refuses the URL of a trashed file', async () => {
  const { user, file, url } = await createSignedFile();

  await user.trashEntry(file.id);

  expect(await fetchStatus(url)).toBe(404);
});

it("refuses an invitee's URL after the share is removed", async () => {
  const { user, file } = await createSignedFile();
  const invitee = await createTestUser(server);
  const shareId = await user.grantRole(file.id, invitee, 'viewer');
  const url = await fetchSignedUrl(invitee, file.id);

  await user.http.delete(`/shares/${shareId}`);

  expect(await fetchStatus(url)).toBe(404);
});

it('serves an SVG image in a sandbox', async () => {
  const { url } = await createSignedFile('drawing.svg');

  expect((await fetch(url)).headers.get('content-security-policy')).toMatch(/^sandbox;/);
});

describe('a URL that names a link', () => {
  async function createLinkedFile() {
    const { user, file } = await createSignedFile();
    await user.http.put(`/files/${file.id}/link`, {});
    const { id } = await server.context.database
      .selectFrom('shares')
      .select('id')
      .where('entry_id', '=', file.id)
      .executeTakeFirstOrThrow();
    const { url } = await createPreviewUrl(server.context, { type: 'link', id }, file.id);
    return { user, file, url };
  }

  it('streams the file', async () => {
    const { url } = await createLinkedFile();

    expect(await (await fetch(url)).text()).toBe('0123456789');
  });

  it('is refused after the content is replaced', async () => {
    const { user, file, url } = await createLinkedFile();

    await user.replaceContent(file, 'edited');

    expect(await fetchStatus(url)).toBe(404);
  });
});
