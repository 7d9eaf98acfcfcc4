import { hash, randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { clickButton, signIn } from './support/preview';

test('downloads the same bytes after an upload, a rename and a move', async ({ page }) => {
  const content = randomBytes(300_000);
  await signIn(page, 'robin');

  await clickButton(page, 'Add');
  const chooserEvent = page.waitForEvent('filechooser');
  await clickButton(page, 'Upload files');
  const fileChooser = await chooserEvent;
  await fileChooser.setFiles({
    name: 'archive.bin',
    mimeType: 'application/octet-stream',
    buffer: content,
  });

  await clickButton(page, 'Actions for archive.bin');
  await clickButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Backup 2027.bin');
  await clickButton(page, 'Save');

  await clickButton(page, 'Actions for Backup 2027.bin');
  await clickButton(page, 'Move');
  await clickButton(page, 'Recipes');
  await clickButton(page, 'Move here');

  await clickButton(page, 'Recipes');
  await clickButton(page, 'Actions for Backup 2027.bin');
  const downloadEvent = page.waitForEvent('download');
  await clickButton(page, 'Download');
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('Backup 2027.bin');
  expect(hash('sha256', await readFile(await download.path()))).toBe(hash('sha256', content));
});
