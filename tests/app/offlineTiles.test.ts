import fc from 'fast-check';
import { bboxOf, cornersOfView, withTap } from '../../src/services/offline/rectangle';
import { countTiles, tileUrls } from '../../src/services/offline/tiles';

const source = (change) => ({
  templates: ['{z}/{x}/{y}'],
  tileSize: 512,
  minZoom: 0,
  maxZoom: 22,
  ...change,
});
const ZURICH = [8.5417, 47.3769, 8.5417, 47.3769];
const deepest = (change, ratio = '') => tileUrls(source(change), ZURICH, ratio).at(-1);

test('tiles go down to street level, as far as the source has them', () => {
  expect(tileUrls(source(), ZURICH, '')).toHaveLength(17);
  expect(deepest()).toBe('16/34322/22949');
  expect(deepest({ tileSize: 256 })).toMatch(/^17\//);
  expect(deepest({ maxZoom: 14 })).toBe('14/8580/5737');
  expect(deepest({ bounds: [0, 0, 1, 1] })).toBeUndefined();
  expect(deepest({ minZoom: 18 })).toBeUndefined();
  expect(countTiles(source({ maxZoom: 2 }), [-180, -90, 180, 90])).toBe(1 + 4 + 16);
});

test('addresses follow each of MapLibre’s placeholders', () => {
  expect(deepest({ maxZoom: 3, tms: true })).toBe('3/4/5');
  expect(deepest({ maxZoom: 3, templates: ['{prefix}/{quadkey}{ratio}?{key}'] }, '@2x')).toBe(
    '42/120@2x?{key}',
  );
  expect(deepest({ maxZoom: 3, templates: ['a', 'b', 'c', 'd'] })).toBe('c');
  expect(deepest({ maxZoom: 1, templates: ['{bbox-epsg-3857}'] })).toBe(
    '0,0,20037508.342789244,20037508.342789244',
  );
});

test('the estimate counts exactly the tiles that are downloaded', () => {
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(number(-180, 179.9), number(-90, 89.9), number(0, 0.01), (lng, lat, span) => {
      const bbox = [lng, lat, lng + span, lat + span];
      expect(new Set(tileUrls(source(), bbox, '')).size).toBe(countTiles(source(), bbox));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('two taps make a rectangle, and a later tap moves its nearest corner', () => {
  const drawn = (...taps) => bboxOf(taps.map(([lng, lat]) => ({ lng, lat })).reduce(withTap, []));
  expect(drawn([1, 1], [1, 1])).toBeNull();
  expect(drawn([3, 1], [1, 3])).toEqual([1, 1, 3, 3]);
  expect(drawn([3, 1], [1, 3], [4, 5])).toEqual([1, 1, 4, 5]);
  expect(bboxOf(cornersOfView([368, 47, 369, 48]))).toEqual([8, 47, 9, 48]);
  expect(bboxOf(cornersOfView([178, -17, 181, -16]))).toEqual([178, -17, 180, -16]);
});
