import { readFixture } from '@hayloft/dev/testing/fixtures';
import { fetchSignedUrl, getPageResourceUrl } from '@hayloft/dev/testing/previews';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { uninstallPrograms } from '@hayloft/dev/testing/uninstallPrograms';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { expect, it } from 'vitest';

const RENDERING_PROGRAMS = ['soffice', 'pdfinfo', 'pdftoppm', 'pdftotext'];

const server = await setUpTestServer({ jobQueues: ['background'] });
const user = await createTestUser(server);

function waitForPreviewJobs() {
  const query = "select from graphile_worker.jobs where task_identifier like 'render%'";
  return waitUntil(async () => (await server.context.pool.query(query)).rowCount === 0, 50_000);
}

it('serves the first page of a pre-rendered document without a program, after a rename', async () => {
  const file = await user.createFile('plan.odt', {
    content: readFixture('preview/garden-plan.odt'),
  });
  await waitForPreviewJobs();
  uninstallPrograms(server, RENDERING_PROGRAMS);
  await user.http.patch(`/files/${file.id}`, { name: 'garden.odt' });

  const url = await fetchSignedUrl(user, file.id);

  expect(await (await fetch(url)).text()).toContain('Garden plan');
  expect((await fetch(getPageResourceUrl(url, 'page-images/0'))).status).toBe(200);
});

it('renders a file again after its content is replaced', async () => {
  const file = await user.createFile('notes.txt', { content: 'first draft' });
  await fetchSignedUrl(user, file.id);

  await user.replaceContent(file, 'second draft');

  expect(await (await fetch(await fetchSignedUrl(user, file.id))).text()).toContain('second draft');
});

it('renders a file that was uploaded while a program was missing', async () => {
  const reinstallPrograms = uninstallPrograms(server, RENDERING_PROGRAMS);
  const file = await user.createFile('lease.pdf', { content: readFixture('preview/lease.pdf') });
  await waitForPreviewJobs();

  reinstallPrograms();

  expect((await user.http.get(`/files/${file.id}/thumbnail`)).status).toBe(200);
});
