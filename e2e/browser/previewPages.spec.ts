import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { readFixture } from '@hayloft/dev/testing/fixtures';
import { createLargeCsv, fetchSignedUrl } from '@hayloft/dev/testing/previews';
import { renderPendingPage } from '@hayloft/server/previews/pages/pageLayout';
import { expect, test } from '@playwright/test';
import { signInOverHttp } from './support/preview';

test.use({ isMobile: true });

let user;
test.beforeAll(async ({ request }) => {
  user = await signInOverHttp(request, 'asha');
});

async function openPreview(page, name, content) {
  const file = await user.createFile(name, { content });
  await page.goto(await fetchSignedUrl(user, file.id));
  return file;
}

async function openOfflinePreview(page, name, content) {
  const file = await user.createFile(name, { content });
  const htmlPath = test.info().outputPath('preview.html');
  await writeFile(
    htmlPath,
    (await user.http.get(`/files/${file.id}/offline-preview/content`)).data,
  );
  await page.context().setOffline(true);
  await page.goto(pathToFileURL(htmlPath).href);
}

function scrollSheetToEnd(page) {
  return page.getByRole('main').evaluate((main) => main.scrollTo(0, main.scrollHeight));
}

function expectLoadedImage(region) {
  return expect
    .poll(() => region.locator('img').evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(1000);
}

test('requests the pages of a document as the user scrolls to them', async ({ page }) => {
  const imageUrls = new Set();
  page.on('request', (request) => {
    if (request.url().includes('page-images')) imageUrls.add(request.url());
  });
  await openPreview(page, 'long.odt', readFixture('preview/long.odt'));
  const regions = page.getByRole('region');

  await regions.last().scrollIntoViewIfNeeded();

  await expectLoadedImage(regions.last());
  expect(imageUrls.size).toBeLessThan((await regions.count()) / 2);
});

test('scrolls to row 50,000 with only a few hundred rows in the document', async ({ page }) => {
  await openPreview(page, 'stock.csv', createLargeCsv(50_000));

  await scrollSheetToEnd(page);

  await expect(page.getByRole('cell', { name: 'Item 50000' })).toBeInViewport();
  expect(await page.getByRole('row').count()).toBeLessThan(500);
});

test('switches sheets with their tabs', async ({ page }) => {
  await openPreview(page, 'budget.hsheet', readFixture('preview/household-budget.ods'));

  await page.getByRole('tab', { name: 'Savings' }).click();

  await expect(page.getByRole('cell', { name: 'New roof' })).toBeInViewport();
  await expect(page.getByRole('cell', { name: 'Mortgage' })).toBeHidden();
});

test('loads the missing rows when the connection returns', async ({ page, context }) => {
  await openPreview(page, 'stock.csv', createLargeCsv(1000));
  await context.setOffline(true);
  await scrollSheetToEnd(page);
  await expect(page.getByRole('alert')).toContainText('Check your connection');

  await context.setOffline(false);

  await expect(page.getByRole('cell', { name: 'Item 1000' })).toBeInViewport();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('shows an HTML file as its source text, also offline', async ({ page }) => {
  const source = '</script><h1>Heading</h1><script>document.title = "changed"</script>';

  await openOfflinePreview(page, 'page.html', source);

  await expect(page.getByRole('main')).toHaveText(source);
  await expect(page.getByRole('heading')).toHaveCount(0);
});

test('shows a later page of the offline preview without a network', async ({ page }) => {
  await openOfflinePreview(page, 'lease.pdf', readFixture('preview/lease.pdf'));

  const secondPage = page.getByRole('region', { name: 'Page 2' });
  await expect(secondPage).toContainText('Ending the lease');
  await expectLoadedImage(secondPage);
});

test('replaces the page of a running conversion with the preview', async ({ page }) => {
  await page.route(
    '**/previews/page?*',
    async (route) => route.fulfill({ response: await route.fetch(), body: renderPendingPage() }),
    { times: 1 },
  );

  await openPreview(page, 'notes.txt', 'Buy oats');

  await expect(page.getByRole('main')).toHaveText('Buy oats');
});

test('explains why a page no longer loads', async ({ page }) => {
  const file = await openPreview(page, 'notes.txt', 'Buy oats');
  await user.trashEntry(file.id);

  await page.reload();

  await expect(page.getByRole('main')).toContainText('This item was deleted');
});
