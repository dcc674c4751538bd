import { getStateFromPath } from '@react-navigation/native';
import { linking } from './linking';

test.each([
  ['stop/abc', { name: 'StopDetail', params: { stopId: 'abc' } }],
  ['route/abc', { name: 'RouteDetail', params: { routeId: 'abc' } }],
])('%s opens its screen above the tabs', (path, expectedRoute) => {
  expect(getStateFromPath(path, linking.config)?.routes).toMatchObject([
    { name: 'Tabs' },
    expectedRoute,
  ]);
});

test.each([
  ['2027-02-02', '2027-02-02'],
  ['tomorrow', undefined],
])('a stop link with the date %s passes %s', (text, expectedDate) => {
  const state = getStateFromPath(`stop/abc?date=${text}`, linking.config);

  expect(state.routes[1].params.date).toBe(expectedDate);
});
