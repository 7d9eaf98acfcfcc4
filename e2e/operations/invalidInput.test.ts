import { randomUUID } from 'node:crypto';
import {
  MAX_IDS_PER_REQUEST,
  MAX_JSON_BODY_BYTES,
  MAX_PAGE_SIZE,
  MAX_UPLOAD_BYTES,
} from '@hayloft/contract/limits';
import { uploadMetadataSchema } from '@hayloft/contract/uploads';
import { createTestLabel } from '@hayloft/dev/testing/organization';
import { fetchSignedUrl } from '@hayloft/dev/testing/previews';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { putLink } from '@hayloft/dev/testing/sharing';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createArbitraryInput } from './support/arbitraryInput';

const RUN_OPTIONS = { numRuns: Number(process.env.FUZZ_RUNS ?? 30), endOnFailure: true };

const routes = [];
const server = await setUpTestServer({
  jobQueues: [],
  async extendHttpServer(httpServer) {
    httpServer.addHook('onRoute', ({ method: methods, url, schema }) => {
      if (url.startsWith('/test/')) return;
      for (const method of [methods].flat())
        if (method !== 'HEAD') routes.push({ method, url, schema });
    });
  },
});
const otherUser = await createTestUser(server);

/** Returns a user, the ids of what that user has, and the tokens of a link and a signed URL. */
async function createDrive() {
  const user = await createTestUser(server);
  const folder = await user.createFolder('Folder');
  const file = await user.createFile('a.txt', { parentId: folder.id });
  const shareId = await user.grantRole(file.id, otherUser, 'commenter');
  const label = await createTestLabel(user, 'Label');
  return {
    user,
    ids: [
      file.id,
      folder.id,
      user.rootFolderId,
      file.revision,
      shareId,
      label.id,
      otherUser.id,
      otherUser.rootFolderId,
      randomUUID(),
    ],
    linkToken: (await putLink(user, folder.id)).split('/').pop(),
    previewToken: new URL(await fetchSignedUrl(user, file.id)).searchParams.get('token'),
  };
}

function encodeValue(value) {
  return encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value ?? '')).toWellFormed(),
  );
}

it.each(routes)(
  'answers generated input to $method $url without a server error',
  async ({ method, url, schema }) => {
    const { user, ids, linkToken, previewToken } = await createDrive();
    const request = fc.record({
      params: createArbitraryInput(schema?.params, ids, linkToken),
      query: createArbitraryInput(schema?.querystring, ids, previewToken),
      body: createArbitraryInput(schema?.body, ids),
    });

    await fc.assert(
      fc.asyncProperty(request, async ({ params, query, body }) => {
        const path = url.replace(/:(\w+)/g, (_match, name) => encodeValue(params?.[name]));
        const pairs = Object.entries(query ?? {}).map((pair) => pair.map(encodeValue).join('='));

        const response = await user.http.request({
          method,
          url: `${path}?${pairs.join('&')}`,
          data: JSON.stringify(body),
          headers: { 'Content-Type': body !== undefined && 'application/json' },
        });

        expect(response.status).toBeLessThan(500);
      }),
      RUN_OPTIONS,
    );
  },
);

it.each([
  ['an upload', (user, metadata) => user.sendUpload(metadata)],
  ['a batch', (user, metadata) => user.sendBatch([metadata, {}])],
])('answers generated metadata of %s without a server error', async (_description, sendRequest) => {
  const { user, ids } = await createDrive();

  await fc.assert(
    fc.asyncProperty(createArbitraryInput(uploadMetadataSchema.partial(), ids), async (input) => {
      const pairs = Object.keys(uploadMetadataSchema.shape)
        .filter((key) => typeof input?.[key] === 'string')
        .map((key) => [key, input[key]]);

      const response = await sendRequest(user, Object.fromEntries(pairs));

      expect(response.status).toBeLessThan(500);
    }),
    RUN_OPTIONS,
  );
});

it.each([
  [
    'JSON body',
    `${MAX_JSON_BODY_BYTES} bytes`,
    () => otherUser.http.post('/folders', { name: 'a'.repeat(MAX_JSON_BODY_BYTES) }),
  ],
  [
    'id count',
    `${MAX_IDS_PER_REQUEST} ids`,
    () =>
      otherUser.http.post('/files/trash', {
        fileIds: Array(MAX_IDS_PER_REQUEST + 1).fill(randomUUID()),
      }),
  ],
  [
    'page size',
    `at most ${MAX_PAGE_SIZE}`,
    () =>
      otherUser.http.get(`/folders/${otherUser.rootFolderId}/entries?limit=${MAX_PAGE_SIZE + 1}`),
  ],
  ['upload size', '100 GiB', () => otherUser.sendUpload({ sizeBytes: MAX_UPLOAD_BYTES + 1 })],
])('names the limit on the %s', async (_limitName, expectedText, sendRequest) => {
  expect((await sendRequest()).data.message).toContain(expectedText);
});
