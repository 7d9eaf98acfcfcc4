import { readFile, writeFile } from 'node:fs/promises';
import { globalAgent } from 'node:https';
import { findFreePort } from '@hayloft/dev/testing/findFreePort';
import { addTestCleanup } from '@hayloft/dev/testing/cleanup';
import { createTestDirectory } from '@hayloft/dev/testing/directoryTree';
import { createNginxConfig, getNginxArguments } from '@hayloft/dev/testing/nginxConfig';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import axios from 'axios';
import { execa } from 'execa';

/** Runs the documented nginx location with TLS and a 1 MiB body limit. Returns the public URL. */
export async function startNginx(serverUrl: string) {
  const directory = await createTestDirectory();
  const port = await findFreePort();
  await execa({
    cwd: directory,
  })`openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1
    -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem`;
  globalAgent.options.ca = await readFile(`${directory}/certificate.pem`);
  addTestCleanup(() => delete globalAgent.options.ca);

  const location = (await readFile('deploy/nginx-location.conf', 'utf8'))
    .replace('http://127.0.0.1:8420', serverUrl)
    .replace('client_max_body_size 0', 'client_max_body_size 1m');
  const config = createNginxConfig(`
    listen 127.0.0.1:${port} ssl;
    ssl_certificate certificate.pem;
    ssl_certificate_key key.pem;
    ${location}`);
  await writeFile(`${directory}/nginx.conf`, config);

  const child = execa('nginx', getNginxArguments(directory), { reject: false });
  addTestCleanup(async () => {
    child.kill();
    await child;
  });
  const origin = `https://127.0.0.1:${port}`;
  await waitUntil(() => axios.get(origin, { validateStatus: null }).catch(() => null));
  return `${origin}/drive`;
}
