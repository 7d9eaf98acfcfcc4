import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, expect, it } from 'vitest';

const server = await setUpTestServer();
let user, file;

beforeEach(async () => {
  user = await createTestUser(server);
  file = await user.createFile('Übersicht 写真.html', { content: 'abcdefgh' });
});

function getContent(options = {}) {
  return user.http.get(`/files/${file.id}/content`, options);
}

it.each([
  ['bytes=2-4', 'cde'],
  ['bytes=6-99', 'gh'],
  ['bytes=-3', 'fgh'],
])('serves the range %s', async (range, data) => {
  expect(await getContent({ headers: { range } })).toMatchObject({ status: 206, data });
});

it('ignores a range whose If-Range names another revision', async () => {
  expect(
    await getContent({ headers: { range: 'bytes=2-4', 'if-range': '"other"' } }),
  ).toMatchObject({ status: 200, data: 'abcdefgh' });
});

it('answers 304 for the current ETag', async () => {
  expect((await getContent({ headers: { 'if-none-match': `"${file.revision}"` } })).status).toBe(
    304,
  );
});

it('serves a superseded revision on request', async () => {
  await user.replaceContent(file, 'newer');

  expect((await getContent({ params: { revision: file.revision } })).data).toBe('abcdefgh');
});

it('refuses the revision of another file', async () => {
  const otherFile = await (await createTestUser(server)).createFile('secret.txt');

  expect((await getContent({ params: { revision: otherFile.revision } })).status).toBe(404);
});

it('sends headers that stop a browser from running or sharing the content', async () => {
  expect((await getContent()).headers).toMatchObject({
    'content-security-policy': "sandbox; default-src 'none'",
    'content-disposition': expect.stringMatching(/^attachment/),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'cache-control': 'private, no-cache',
  });
});
