import { getNameError } from '@hayloft/contract/names';
import { timestampSchema } from '@hayloft/contract/uploads';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getAssetTimeMs, getCaptureYear, getUploadName } from './assetMetadata';

const getJuneMs = (year) => (year === null ? null : Date.UTC(year, 5, 1));

describe('getCaptureYear', () => {
  it.each([
    ['2021:12:31 23:59:00', 2022, 2025, 2021],
    ['2024-01-01T09:02:00+1100', 2023, 2025, 2024],
    ['0000:00:00 00:00:00', 2022, 2025, 2022],
    ['    :  :     :  :  ', 2022, 2025, 2022],
    [null, 1965, 2025, 1965],
    [null, null, 2025, 2025],
    [null, 55_000, 2025, 2025],
    [null, null, null, 2027],
  ])(
    'maps local time %j, capture year %j and modification year %j to %i',
    (localCaptureTime, captureYear, modificationYear, expectedYear) => {
      const asset = {
        capturedAtMs: getJuneMs(captureYear),
        modifiedAtMs: getJuneMs(modificationYear),
      };

      expect(getCaptureYear(asset, [{ localCaptureTime }], getJuneMs(2027))).toBe(expectedYear);
    },
  );
});

it('gives any asset a time that the server accepts', () => {
  const time = fc.option(fc.maxSafeInteger());
  fc.assert(
    fc.property(fc.record({ capturedAtMs: time, modifiedAtMs: time }), (asset) => {
      const timestamp = new Date(getAssetTimeMs(asset, Date.now())).toISOString();
      expect(timestampSchema.safeParse(timestamp).success).toBe(true);
    }),
  );
});

describe('getUploadName', () => {
  it('replaces reserved characters', () => {
    const file = { name: 'Screenshot 10:42?.png', isEdited: false };

    expect(getUploadName(file, [file])).toBe('Screenshot 10_42_.png');
  });

  it('names the rendering of an edit after its original', () => {
    const original = { name: 'IMG_7.HEIC', isEdited: false };
    const rendering = { name: 'FullSizeRender.jpg', isEdited: true };

    expect(getUploadName(rendering, [rendering, original])).toBe('IMG_7 (edited).jpg');
  });

  it('gives any file a name that the server accepts', () => {
    const name = fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 400, size: 'max' }));
    fc.assert(
      fc.property(fc.record({ name, isEdited: fc.boolean() }), (file) => {
        expect(getNameError(getUploadName(file, [file]))).toBeNull();
      }),
    );
  });
});
