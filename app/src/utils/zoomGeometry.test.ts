import fc from 'fast-check';
import { expect, it } from 'vitest';
import { clampOffset, fitSize, scaleAround } from './zoomGeometry';

const VIEWPORT = { width: 400, height: 800 };
const FITTED_IMAGE = fitSize({ width: 4000, height: 3000 }, VIEWPORT);
const offset = fc.integer({ min: -5000, max: 5000 });
const zoom = fc.record({ scale: fc.double({ min: 1, max: 8, noNaN: true }), x: offset, y: offset });

it('keeps the content below the fingers still during a pinch', () => {
  const factor = fc.double({ min: 0.1, max: 10, noNaN: true });
  fc.assert(
    fc.property(zoom, factor, fc.nat(400), (before, scaleFactor, focusX) => {
      const after = scaleAround(before, scaleFactor, { x: focusX, y: 0 }, VIEWPORT);

      const getContentX = ({ scale, x }) => (focusX - VIEWPORT.width / 2 - x) / scale;
      expect(getContentX(after)).toBeCloseTo(getContentX(before));
    }),
  );
});

it('stops a drag at the edge of the image', () => {
  expect(clampOffset({ scale: 2, x: 900, y: 0 }, FITTED_IMAGE, VIEWPORT).x).toBe(200);
});

it('centres an axis on which the image fits', () => {
  expect(clampOffset({ scale: 2, x: 0, y: 900 }, FITTED_IMAGE, VIEWPORT).y).toBe(0);
});
