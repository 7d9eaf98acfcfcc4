const MAX_ZOOM_SCALE = 8;

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** The image is scaled around the viewport's centre, and then moved by `x` and `y`. */
interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Returns the largest size with the proportions of `image` that fits into `viewport`. */
export function fitSize(image: Size, viewport: Size): Size {
  const scale = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

/** Multiplies the scale by `factor`, and keeps the content at `focus` (from the top left) still. */
export function scaleAround(zoom: Zoom, factor: number, focus: Point, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_ZOOM_SCALE);
  const appliedFactor = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale,
    x: focusX + (zoom.x - focusX) * appliedFactor,
    y: focusY + (zoom.y - focusY) * appliedFactor,
  };
}

/** Limits the offset, so that no edge of an overflowing image moves into the viewport. */
export function clampOffset({ scale, x, y }: Zoom, fittedImage: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(fittedImage.width * scale - viewport.width, 0) / 2;
  const maxY = Math.max(fittedImage.height * scale - viewport.height, 0) / 2;
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
