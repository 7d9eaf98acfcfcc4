const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatSize(sizeBytes: number): string {
  let value = sizeBytes;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < SIZE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${SIZE_UNITS[unitIndex]}`;
}
