import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { putLink } from '@hayloft/dev/testing/sharing';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const { database } = server.context;
let owner, folder, file, url;

beforeEach(async () => {
  owner = await createTestUser(server);
  folder = await owner.createFolder('Private');
  file = await owner.createFile('salary.txt', { parentId: folder.id, content: '4,200 a month' });
  url = await putLink(owner, file.id);
});

async function readPage(pageUrl, cookie = '') {
  const response = await fetch(pageUrl, { headers: { cookie } });
  return { status: response.status, text: await response.text() };
}

function submitPassword(password) {
  return fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ password }),
    redirect: 'manual',
  });
}

async function getUnlockCookie(password) {
  return (await submitPassword(password)).headers.get('set-cookie').split(';')[0];
}

async function getPreviewUrl() {
  return (await readPage(url)).text.match(/<iframe[^>]* src="([^"]+)"/)[1];
}

it("embeds a preview of the file's content", async () => {
  expect((await readPage(await getPreviewUrl())).text).toContain('4,200 a month');
});

describe.each([
  ['has expired', () => putLink(owner, file.id, { expiresAt: '2020-01-01T00:00:00Z' })],
  ['is turned off', () => owner.http.delete(`/files/${file.id}/link`)],
  ['leads to a trashed file', () => owner.trashEntry(file.id)],
  ['leads into a trashed folder', () => owner.trashEntry(folder.id)],
  [
    'belongs to a disabled account',
    () =>
      database
        .updateTable('users')
        .set({ disabled_at: new Date() })
        .where('id', '=', owner.id)
        .execute(),
  ],
])('a link that %s', (_description, invalidateLink) => {
  it.each(['', '/content', '/thumbnail'])('answers at "%s" like an unknown link', async (path) => {
    const { text } = await readPage(`${server.url}/s/unknown`);

    await invalidateLink();

    expect(await readPage(url + path)).toEqual({ status: 404, text });
  });

  it('ends the signed URL of its preview', async () => {
    const previewUrl = await getPreviewUrl();

    await invalidateLink();

    expect((await readPage(previewUrl)).status).toBe(404);
  });
});

it('keeps its URL when its settings change', async () => {
  expect(await putLink(owner, file.id, { expiresAt: '2099-01-01T00:00:00Z' })).toBe(url);
});

it('keeps the old URL invalid when a link is turned on again', async () => {
  await owner.http.delete(`/files/${file.id}/link`);

  await putLink(owner, file.id);

  expect((await readPage(url)).status).toBe(404);
});

it('replaces the URL that a former owner created', async () => {
  const member = await createTestUser(server);
  const membershipId = await owner.grantRole(owner.rootFolderId, member, 'owner');
  const memberUrl = await putLink(member, folder.id);
  await database.deleteFrom('shares').where('id', '=', membershipId).execute();

  const ownerUrl = await putLink(owner, folder.id);

  expect((await readPage(memberUrl)).status).toBe(404);
  expect((await readPage(ownerUrl)).status).toBe(200);
});

it('does not name the parent of the linked entry', async () => {
  expect(await readPage(url)).toEqual({
    status: 200,
    text: expect.not.stringContaining('Private'),
  });
});

it('gives no access to the parent of the linked entry', async () => {
  expect((await readPage(`${url}?item=${folder.id}`)).status).toBe(404);
});

it('gives no access to a sibling of the linked entry', async () => {
  const sibling = await owner.createFile('sibling.txt', { parentId: folder.id });

  expect((await readPage(`${url}/content?item=${sibling.id}`)).status).toBe(404);
});

it.each([
  ['+02:00', 404],
  ['-08:00', 200],
])(
  'applies the UTC offset %s to an expiry at the current UTC time',
  async (offset, expectedStatus) => {
    await putLink(owner, file.id, { expiresAt: new Date().toISOString().replace('Z', offset) });

    expect((await readPage(url)).status).toBe(expectedStatus);
  },
);

it.each(['/s/%00', '/s/x?item=1', '/s/x?item=a&item=b'])(
  'refuses the malformed URL %s',
  async (path) => {
    expect(await readPage(server.url + path)).toEqual({
      status: 400,
      text: expect.stringMatching(/This link isn.+t available/),
    });
  },
);

it('tells the owner that the link of a folder includes a file', async () => {
  await putLink(owner, folder.id);

  expect((await owner.http.get(`/files/${file.id}/link`)).data.inheritedFrom).toBe('Private');
});

it('downloads a suite file under its OpenDocument name', async () => {
  const sheetUrl = await putLink(owner, (await owner.createFile('Budget.hsheet')).id);
  const { headers } = await fetch(`${sheetUrl}/content`);

  expect(headers.get('content-disposition')).toContain('Budget.ods');
});

describe('with a password', () => {
  beforeEach(() => putLink(owner, file.id, { password: 'first' }));

  it.each(['', '/content', '/thumbnail'])(
    'answers 401 at "%s" without naming the file',
    async (path) => {
      expect(await readPage(url + path)).toEqual({
        status: 401,
        text: expect.not.stringContaining('salary'),
      });
    },
  );

  it('serves the file after the right password', async () => {
    expect((await readPage(`${url}/content`, await getUnlockCookie('first'))).text).toBe(
      '4,200 a month',
    );
  });

  it('keeps the password when only the expiry changes', async () => {
    await putLink(owner, file.id, { expiresAt: '2999-01-01T00:00:00Z' });

    expect((await readPage(url)).status).toBe(401);
  });

  it('asks again after the password changes', async () => {
    const cookie = await getUnlockCookie('first');
    await putLink(owner, file.id, { password: 'second' });

    expect((await readPage(url, cookie)).status).toBe(401);
  });

  it('ends the signed URLs issued before a password was set', async () => {
    await putLink(owner, file.id, { password: null });
    const previewUrl = await getPreviewUrl();
    await putLink(owner, file.id, { password: 'second' });

    expect((await readPage(previewUrl)).status).toBe(404);
  });

  it('refuses even the right password after 10 wrong ones', async () => {
    await Promise.all(Array.from({ length: 10 }, () => submitPassword('wrong')));

    expect((await submitPassword('first')).status).toBe(429);
  });
});
