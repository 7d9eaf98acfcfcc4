import type { IncomingMessage } from 'node:http';
import { ReadableStream } from 'node:stream/web';

/** Converts `request` for tus. Its own conversion copies each chunk, which slows a large upload. */
export function createWebRequest(request: IncomingMessage): Request {
  const { method, url = '', headersDistinct } = request;
  const hasBody = method === 'POST' || method === 'PATCH';
  const options = {
    method,
    headers: Object.entries(headersDistinct).map(([name, values = []]): [string, string] => [
      name,
      values.join(),
    ]),
    body: hasBody ? ReadableStream.from(readUntilDisconnect(request)) : null,
    duplex: 'half',
  };
  return new Request(new URL(url, 'http://localhost'), options as RequestInit);
}

async function* readUntilDisconnect(request: IncomingMessage): AsyncGenerator<Buffer> {
  try {
    yield* request.iterator({ destroyOnReturn: false });
  } catch {
    // tus keeps the bytes of a short body, and the client resumes after them.
  }
}
