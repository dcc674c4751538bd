import { STOP_A, STOP_B, STOP_C } from '../../test/builders';
import { selectSpacedStops } from './pinSpacing';

function listSpacedNames(stops, lngDelta) {
  const region = { lat: 52, lng: 0, latDelta: lngDelta, lngDelta };
  return selectSpacedStops(stops, region)
    .map(stop => stop.name)
    .sort();
}

test('a wide region keeps the ends of the route and drops the stop between them', () => {
  expect(listSpacedNames([STOP_A, STOP_B, STOP_C], 0.4)).toEqual(['A', 'C']);
});

test('a narrow region keeps each stop of a loop once', () => {
  expect(listSpacedNames([STOP_A, STOP_B, STOP_C, STOP_A], 0.05)).toEqual(['A', 'B', 'C']);
});
