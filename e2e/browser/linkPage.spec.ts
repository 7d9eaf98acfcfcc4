import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { renderLandscape } from '@hayloft/dev/seed/landscapes';
import { putLink } from '@hayloft/dev/testing/sharing';
import { expect, test } from '@playwright/test';
import { clickButton, signInOverHttp } from './support/preview';

let owner;

test.beforeAll(async ({ request }) => {
  owner = await signInOverHttp(request, 'asha');
});

test.describe('a link with a password', () => {
  test.beforeEach(async ({ page }) => {
    const { id: parentId } = await owner.createFolder(randomUUID());
    const file = await owner.createFile('Grüße.txt', { parentId, content: 'See you at seven' });
    await page.goto(await putLink(owner, file.id, { password: 'barn owl' }));
  });

  async function submitPassword(page, password) {
    await page.getByLabel('Password').fill(password);
    await clickButton(page, 'Open');
  }

  test('refuses a wrong password', async ({ page }) => {
    await submitPassword(page, 'wrong');

    await expect(page.getByRole('alert')).toHaveText('Wrong password');
  });

  test('previews the file when the right password follows a wrong one', async ({ page }) => {
    await submitPassword(page, 'wrong');
    await page.getByRole('alert').waitFor();

    await submitPassword(page, 'barn owl');

    await expect(page.frameLocator('iframe').getByText('See you at seven')).toBeVisible();
  });

  test('downloads the file after the right password', async ({ page }) => {
    await submitPassword(page, 'barn owl');
    const downloadEvent = page.waitForEvent('download');

    await page.getByRole('link', { name: 'Download' }).click();

    const download = await downloadEvent;
    expect(download.suggestedFilename()).toBe('Grüße.txt');
    expect(await readFile(await download.path(), 'utf8')).toBe('See you at seven');
  });
});

test.describe('a photo in a sub-folder of a linked folder', () => {
  let url;

  test.beforeAll(async () => {
    const folder = await owner.createFolder('Holiday');
    const { id: parentId } = await owner.createFolder('Day 1', folder.id);
    await owner.createFile('hills.jpg', { parentId, content: await renderLandscape(1) });
    url = await putLink(owner, folder.id);
  });

  test.beforeEach(async ({ page }) => {
    await page.goto(url);
    await page.getByRole('link', { name: 'Day 1' }).click();
    await page.getByRole('link', { name: 'hills.jpg' }).click();
  });

  test('is displayed', async ({ page }) => {
    const photo = page.getByRole('img', { name: 'hills.jpg' });

    await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  });

  test('has links to the folders above it', async ({ page }) => {
    await expect(page.getByRole('navigation').getByRole('link')).toHaveText(['Holiday', 'Day 1']);
  });
});

test('shows the markup in a name and in a file as text', async ({ page }) => {
  const file = await owner.createFile('&lt;b&gt;.html', { content: '<b>bold</b>' });
  await page.goto(await putLink(owner, file.id));

  await expect(page.getByRole('heading')).toHaveText('&lt;b&gt;.html');
  await expect(page.frameLocator('iframe').getByText('<b>bold</b>')).toBeVisible();
});

test('offers only the download for a file without a preview', async ({ page }) => {
  await page.goto(await putLink(owner, (await owner.createFile('data.bin')).id));

  await expect(page.getByText('No preview')).toBeVisible();
  await expect(page.getByRole('link')).toHaveText(['Download']);
});

test('reveals nothing about an expired link', async ({ page }) => {
  const file = await owner.createFile('secret.txt');
  await page.goto(await putLink(owner, file.id, { expiresAt: '2020-08-16T23:59:59.999+02:00' }));

  await expect(page.getByRole('heading')).toHaveText("This link isn't available");
  expect(await page.content()).not.toContain('secret');
});
