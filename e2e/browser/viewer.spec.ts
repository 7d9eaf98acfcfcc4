import { expect, test } from '@playwright/test';
import { clickButton, signIn } from './support/preview';

async function openAlbumFile(page, name) {
  await signIn(page, 'robin');
  await clickButton(page, 'Photos');
  await clickButton(page, 'Highlands trip');
  await clickButton(page, name);
  await page.getByRole('heading', { name }).waitFor();
}

async function dragLeft(page) {
  await page.mouse.move(350, 400);
  await page.mouse.down();
  await page.mouse.move(50, 400, { steps: 20 });
  await page.mouse.up();
}

test('swipes to the next photo', async ({ page }) => {
  await openAlbumFile(page, 'IMG_0410.jpg');

  await dragLeft(page);

  await expect(page.getByRole('heading', { name: 'IMG_0411.jpg' })).toBeVisible();
});

test('pans a photo instead of swiping after a double tap', async ({ page }) => {
  await openAlbumFile(page, 'IMG_0410.jpg');
  const photo = page.getByAltText('Preview of IMG_0410.jpg');
  await expect(photo).toBeVisible();
  await page.mouse.dblclick(195, 422, { delay: 20 });
  await expect.poll(() => photo.boundingBox()).toMatchObject({ width: 390 * 2.5 });

  await dragLeft(page);

  await expect.poll(async () => (await photo.boundingBox()).x).toBeLessThan(-500);
  await expect(page.getByRole('heading', { name: 'IMG_0410.jpg' })).toBeVisible();
});

test('streams a video through expo-video', async ({ page }) => {
  await openAlbumFile(page, 'IMG_0409.mp4');

  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0.5);
});

test('seeks within a streamed recording', async ({ page }) => {
  await signIn(page, 'robin');
  await clickButton(page, 'Weekly meeting.m4a');

  for (let count = 0; count < 4; count++) await clickButton(page, 'Skip forward 15 seconds');

  await expect(page.getByText(/^1:[01][1-9]$/)).toBeVisible();
});
