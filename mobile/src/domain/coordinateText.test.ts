import fc from 'fast-check';
import { SEEDED } from '../../test/arbitraries';
import { parseCoordinate, parseDegrees, splitCoordinatePair } from './coordinateText';
import { formatCoordinate } from './format';

test.each([
  ['48.858400', 48.8584],
  ['48,8584', 48.8584],
  ['−33.9', -33.9],
  [' 33.9° s', -33.9],
  ['-90', -90],
  ['1.23456789', 1.234568],
])('parseDegrees reads the latitude "%s" as %d', (text, degrees) => {
  expect(parseDegrees(text, 'lat')).toEqual({ degrees });
});

test.each([
  ['lat', '', 'Enter a latitude.'],
  ['lat', '95', 'Latitude must be between −90 and 90.'],
  ['lng', '-180.1', 'Longitude must be between −180 and 180.'],
  ['lat', '1e1', 'Enter the latitude as a number, such as 48.8584.'],
  ['lat', '12 W', 'Enter the latitude as a number, such as 48.8584.'],
])('parseDegrees refuses the %s "%s"', (axis, text, error) => {
  expect(parseDegrees(text, axis)).toEqual({ error });
});

test.each([
  '38,790562 -9,793281',
  '38,790562, -9,793281',
  '38.790562,-9.793281',
  '(38.790562; −9.793281)',
  '38.790562° N, 9.793281° W',
])('the pasted pair "%s" gives both coordinates', text => {
  expect(parseCoordinate(splitCoordinatePair(text))).toEqual({ lat: 38.790562, lng: -9.793281 });
});

test('a number with a decimal comma is not a pair', () => {
  expect(splitCoordinatePair('38,790562')).toBeUndefined();
});

test('a formatted coordinate parses back to itself', () => {
  const createDegreesArbitrary = max =>
    fc.integer({ min: -max * 1e6, max: max * 1e6 }).map(value => value / 1e6);
  const coordinates = fc.record({
    lat: createDegreesArbitrary(90),
    lng: createDegreesArbitrary(180),
  });

  const property = fc.property(coordinates, ({ lat, lng }) => {
    expect(parseCoordinate(splitCoordinatePair(formatCoordinate({ lat, lng })))).toEqual({
      lat,
      lng,
    });
  });
  fc.assert(property, SEEDED);
});
