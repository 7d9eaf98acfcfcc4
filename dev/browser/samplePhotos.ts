import type { FakePhotoLibrary } from '../fakes/FakePhotoLibrary';
import { createLandscapeSvg } from '../seed/landscapeSvg';

const PHOTO_COUNT = 36;
const PHOTO_SIZE = { width: 800, height: 600 };
/** Above the seeds of the photos that the seeded drive holds. */
const FIRST_SEED = 100;
const ALBUM_TITLES = ['Camera', 'Camera', 'Hiking', 'Camera', 'Summer trip', 'Hiking'];

/** Fills `photoLibrary` with drawn photos, one for each month from January 2023. */
export async function addSamplePhotos(photoLibrary: FakePhotoLibrary): Promise<void> {
  for (let index = 0; index < PHOTO_COUNT; index++) {
    const jpeg = await renderJpeg(createLandscapeSvg(FIRST_SEED + index));
    photoLibrary.addAsset({
      content: new Uint8Array(await jpeg.arrayBuffer()),
      capturedAtMs: Date.UTC(2023, index, 15),
      albumTitles: [ALBUM_TITLES[index % ALBUM_TITLES.length] ?? ''],
      isSelectedForApp: index < 5,
      thumbnailUri: URL.createObjectURL(jpeg),
    });
  }
}

async function renderJpeg(svg: string): Promise<Blob> {
  const { width, height } = PHOTO_SIZE;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}
