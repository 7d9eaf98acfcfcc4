import { gunzipSync } from 'node:zlib';
import { fastify } from 'fastify';
import { expect, it } from 'vitest';
import { compressJson } from './compressJson';

function fetchReply(body, acceptEncoding) {
  return fastify()
    .addHook('onSend', compressJson)
    .get('/', () => body)
    .inject({ url: '/', headers: { 'accept-encoding': acceptEncoding } });
}

it.each([20_000, 1_000_000])('compresses a reply of %i characters without loss', async (length) => {
  const body = { text: 'é'.repeat(length) };

  const { rawPayload } = await fetchReply(body, 'gzip');

  expect(JSON.parse(gunzipSync(rawPayload).toString())).toEqual(body);
});

it('sends plain JSON to a client that does not accept gzip', async () => {
  const body = { text: 'a'.repeat(20_000) };

  expect((await fetchReply(body, 'identity')).json()).toEqual(body);
});
