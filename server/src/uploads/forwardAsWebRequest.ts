import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { ReadableStream } from 'node:stream/web';

/** Converts `request` for tus. Its own conversion copies each chunk, which slows a large upload. */
export async function forwardAsWebRequest(
  request: IncomingMessage,
  handleRequest: (webRequest: Request) => Promise<Response>,
): Promise<Response> {
  const { method, url = '', headersDistinct } = request;
  const chunks = readUntilDisconnect(request);
  const options = {
    method,
    headers: Object.entries(headersDistinct).map(([name, values = []]): [string, string] => [
      name,
      values.join(),
    ]),
    body: method === 'POST' || method === 'PATCH' ? ReadableStream.from(chunks) : null,
    duplex: 'half',
  };
  try {
    return await handleRequest(
      new Request(new URL(url, 'http://localhost'), options as RequestInit),
    );
  } finally {
    // Discards the rest of a failed upload, which would block the connection.
    Readable.from(chunks).resume();
  }
}

async function* readUntilDisconnect(request: IncomingMessage): AsyncGenerator<Buffer> {
  try {
    yield* request.iterator({ destroyOnReturn: false });
  } catch {
    // tus keeps the bytes of a short body, and the client resumes after them.
  }
}
