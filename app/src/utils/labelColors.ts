import tinycolor from 'tinycolor2';

/** A label's name always accompanies its color, so the color only has to be discernible. */
const MIN_CONTRAST = 1.6;

/** Accepts 3 or 6 hex digits with an optional "#". Returns "#RRGGBB", or null for other text. */
export function parseHexColor(text: string): string | null {
  const color = tinycolor(text);
  return color.getFormat() === 'hex' ? color.toHexString().toUpperCase() : null;
}

/** Returns `color`, lightened or darkened if it would disappear on `background`. */
export function getVisibleColor(color: string, background: string): string {
  if (tinycolor.readability(color, background) >= MIN_CONTRAST) return color;
  return tinycolor.mix(color, getContrastingColor(background), 30).toHexString();
}

export function getContrastingColor(background: string): string {
  return tinycolor.mostReadable(background, ['#FFFFFF', '#000000']).toHexString();
}
