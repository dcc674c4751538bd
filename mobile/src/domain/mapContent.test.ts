import { buildNetwork, buildRoute, buildStop, STOP_A, STOP_B, STOP_C } from '../../test/builders';
import { searchNetwork, selectMapContent } from './mapContent';

const ROUTE_10 = buildRoute({ name: 'Line 10', stops: [STOP_A, STOP_B] });
const ROUTE_2 = buildRoute({ name: 'Line 2', stops: [STOP_B, STOP_C] });
const routes = [ROUTE_10, ROUTE_2];

describe('selectMapContent', () => {
  test('sorts the routes by name', () => {
    expect(selectMapContent(buildNetwork({ routes }), false).routes).toEqual([ROUTE_2, ROUTE_10]);
  });

  test('keeps a favorite route with its stops', () => {
    const network = buildNetwork({ routes, favoriteIds: [ROUTE_10.id] });

    expect(selectMapContent(network, true)).toEqual({
      routes: [ROUTE_10],
      stops: [STOP_A, STOP_B],
    });
  });

  test('keeps a favorite stop without its routes', () => {
    const network = buildNetwork({ routes, favoriteIds: [STOP_C.id] });

    expect(selectMapContent(network, true)).toEqual({ routes: [], stops: [STOP_C] });
  });
});

describe('searchNetwork', () => {
  test('matches routes and stops, ignoring case and accents', () => {
    const stop = buildStop({ name: 'Línea Verde' });
    const network = buildNetwork({ routes: [ROUTE_2], stops: [stop, STOP_B] });

    expect(searchNetwork(network, 'LINE')).toEqual({
      routes: [ROUTE_2],
      stops: [stop],
      omittedCount: 0,
      areStopsCloser: false,
    });
  });

  test('keeps the exact match when it truncates the results', () => {
    const stops = Array.from({ length: 30 }, (_, index) => buildStop({ name: `Park ${index}` }));
    const network = buildNetwork({ stops: [...stops, buildStop({ name: 'Park' })] });

    const result = searchNetwork(network, 'park');

    expect(result.stops[0].name).toBe('Park');
    expect(result.omittedCount).toBe(11);
  });
});
