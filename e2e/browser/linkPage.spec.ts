import { readFile } from 'node:fs/promises';
import { renderLandscape } from '@hayloft/dev/seed/landscapes';
import { DEV_PASSWORD } from '@hayloft/dev/seed/logins';
import { putLink } from '@hayloft/dev/testing/sharing';
import { TestUser } from '@hayloft/dev/testing/TestUser';
import { expect, test } from '@playwright/test';
import { clickButton, serverUrl } from './support/preview';

let owner: TestUser;

test.beforeAll(async ({ request }) => {
  const data = { username: 'asha', password: DEV_PASSWORD };
  const { token, account } = await (await request.post(`${serverUrl}/auth/login`, { data })).json();
  owner = new TestUser(serverUrl, token, account);
});

test('previews and downloads a file after the right password', async ({ page }) => {
  const file = await owner.createFile('Grüße.txt', { content: 'See you at seven' });
  await page.goto(await putLink(owner, file.id, { password: 'barn owl' }));
  await page.getByLabel('Password').fill('wrong');
  await clickButton(page, 'Open');
  await expect(page.getByRole('alert')).toHaveText('Wrong password');
  await page.getByLabel('Password').fill('barn owl');
  await clickButton(page, 'Open');
  await expect(page.frameLocator('iframe').getByText('See you at seven')).toBeVisible();

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download' }).click();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Grüße.txt');
  expect(await readFile(await download.path(), 'utf8')).toBe('See you at seven');
});

test('browses a linked folder down to a photo', async ({ page }) => {
  const folder = await owner.createFolder('Holiday');
  const subFolder = await owner.createFolder('Day 1', folder.id);
  await owner.createFile('hills.jpg', {
    parentId: subFolder.id,
    content: await renderLandscape(1),
  });
  await page.goto(await putLink(owner, folder.id));
  await page.getByRole('link', { name: 'Day 1' }).click();
  await page.getByRole('link', { name: 'hills.jpg' }).click();

  await expect(page.getByRole('img', { name: 'hills.jpg' })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText(['Holiday', 'Day 1']);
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
