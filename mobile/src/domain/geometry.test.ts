import { fitRegion, measureDistance, WORLD_REGION } from './geometry';

test('one degree of latitude measures about 111 km', () => {
  expect(Math.round(measureDistance({ lat: 0, lng: 0 }, { lat: 1, lng: 0 }))).toBe(111_195);
});

test('fitRegion shows the world for no points', () => {
  expect(fitRegion([])).toBe(WORLD_REGION);
});

test('fitRegion takes the short way across the 180th meridian', () => {
  const region = fitRegion([
    { lat: -17, lng: 179 },
    { lat: -17, lng: -177 },
  ]);

  expect(region).toMatchObject({ lng: -179, lngDelta: 5.4 });
});
