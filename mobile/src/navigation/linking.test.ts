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
