import { getRowPosition, type RowPosition } from '../../components/ListRow/rowPosition';
import { getDepartureKey, type Departure } from '../../domain/departures';
import type { HomeSummary, StopDepartures } from '../../domain/home';
import type { Route, Stop } from '../../domain/model';

export type HomeItem = { key: string } & (
  | { kind: 'label'; label: string }
  | { kind: 'stop'; stop: Stop; isFirst: boolean }
  | { kind: 'stopDeparture'; departure: Departure; position: RowPosition }
  | { kind: 'stopWithoutDeparture'; stop: Stop }
  | { kind: 'routeDeparture'; departure: Departure; position: RowPosition }
  | { kind: 'routeWithoutDeparture'; route: Route; position: RowPosition }
);

function listStopItems({ stop, departures }: StopDepartures, stopIndex: number): HomeItem[] {
  const heading: HomeItem = { kind: 'stop', key: stop.id, stop, isFirst: stopIndex === 0 };
  if (departures.length === 0) {
    return [heading, { kind: 'stopWithoutDeparture', key: `${stop.id}/none`, stop }];
  }
  return [
    heading,
    ...departures.map((departure, index): HomeItem => ({
      kind: 'stopDeparture',
      key: getDepartureKey(departure),
      departure,
      position: getRowPosition(index + 1, departures.length + 1),
    })),
  ];
}

/** Flattens `summary` into the rows of a virtualised list. */
export function listHomeItems({ favoriteStops, routes }: HomeSummary): HomeItem[] {
  if (favoriteStops.length > 0) {
    return [
      { kind: 'label', key: 'label', label: 'Favourite stops' },
      ...favoriteStops.flatMap(listStopItems),
    ];
  }
  return [
    { kind: 'label', key: 'label', label: 'Your routes' },
    ...routes.map(({ route, departure }, index): HomeItem => {
      const row = { key: route.id, position: getRowPosition(index, routes.length) };
      return departure
        ? { ...row, kind: 'routeDeparture', departure }
        : { ...row, kind: 'routeWithoutDeparture', route };
    }),
  ];
}
