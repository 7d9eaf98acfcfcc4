import fc from 'fast-check';
import { expect, it } from 'vitest';
import { clampOffset, fitSize, scaleAround } from './zoomGeometry';

const VIEWPORT = { width: 400, height: 800 };
const offset = fc.integer({ min: -5000, max: 5000 });
const zoom = fc.record({ scale: fc.double({ min: 1, max: 8, noNaN: true }), x: offset, y: offset });

it('keeps the content below the fingers still during a pinch', () => {
  const factor = fc.double({ min: 0.1, max: 10, noNaN: true });
  fc.assert(
    fc.property(zoom, factor, fc.nat(400), (before, scaleFactor, focusX) => {
      const after = scaleAround(before, scaleFactor, { x: focusX, y: 0 }, VIEWPORT);

      const getContentX = ({ scale, x }) => (focusX - 200 - x) / scale;
      expect(getContentX(after)).toBeCloseTo(getContentX(before));
    }),
  );
});

it('stops a drag at the edge of the image, and centres an axis that fits', () => {
  const fittedImage = fitSize({ width: 4000, height: 3000 }, VIEWPORT);

  const result = clampOffset({ scale: 2, x: 900, y: 900 }, fittedImage, VIEWPORT);

  expect(result).toEqual({ scale: 2, x: 200, y: 0 });
});
