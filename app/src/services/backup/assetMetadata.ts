import { splitExtension } from '@hayloft/contract/names';
import { getYear } from 'date-fns/getYear';
import type { AssetFile, PhotoAsset } from '@/platform/photoLibrary';
import { sanitizeName } from '@/utils/sanitizeName';

/** A date outside these years comes from an unset camera clock or from a wrong unit. */
const MIN_YEAR = 1800;
const MAX_YEAR = 2200;

type AssetTimes = Pick<PhotoAsset, 'capturedAtMs' | 'modifiedAtMs'>;

/** Returns the capture time or, for an asset that has none, the time at which it was written. */
export function getAssetTimeMs({ capturedAtMs, modifiedAtMs }: AssetTimes, nowMs: number): number {
  const isPlausible = (timeMs: number | null): boolean =>
    timeMs !== null && isPlausibleYear(getYear(timeMs));
  return [capturedAtMs, modifiedAtMs].find(isPlausible) ?? nowMs;
}

/** Prefers the camera's wall clock, which does not depend on the phone's current time zone. */
export function getCaptureYear(
  asset: AssetTimes,
  files: Pick<AssetFile, 'localCaptureTime'>[],
  nowMs: number,
): number {
  const localYears = files.map((file) => Number(file.localCaptureTime?.slice(0, 4)));
  return localYears.find(isPlausibleYear) ?? getYear(getAssetTimeMs(asset, nowMs));
}

/** Returns a name for `file`, one of the asset's `files`, that the server accepts. */
export function getUploadName(
  file: Pick<AssetFile, 'name' | 'isEdited'>,
  files: Pick<AssetFile, 'name' | 'isEdited'>[],
): string {
  if (!file.isEdited) return sanitizeName(file.name);
  // iOS names every rendering "FullSizeRender".
  const original = files.find(({ isEdited }) => !isEdited) ?? file;
  const name = splitExtension(original.name).stem + splitExtension(file.name).extension;
  return sanitizeName(name, ' (edited)');
}

function isPlausibleYear(year: number): boolean {
  return year >= MIN_YEAR && year <= MAX_YEAR;
}
