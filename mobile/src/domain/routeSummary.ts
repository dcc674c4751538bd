import { toIsoDate } from './dates';
import { findNextRouteDeparture } from './departures';
import { formatClockTime, formatCount, formatNameList } from './format';
import type { Route } from './model';
import type { Network } from './network';
import { findOrphanedStops } from './networkEdits';
import { getNoServiceReason, NO_SERVICE_LABELS } from './serviceStatus';
import { getStartTimeIndex } from './timeIndex';
import { listAllTrips } from './trips';

/** "next 08:09", "no service today" */
export function describeNextTrip(
  network: Network,
  route: Route,
  now: Date,
  use24h: boolean,
): string {
  const departure = findNextRouteDeparture(network, route, now);
  if (departure && departure.serviceDate <= toIsoDate(now)) {
    return `next ${formatClockTime(departure.departsAt, use24h)}`;
  }
  const reason = getNoServiceReason(network, [getStartTimeIndex(route)], now);
  return NO_SERVICE_LABELS[reason].toLowerCase();
}

/** Names what deleting `route` also deletes, for the confirmation. */
export function describeRouteDeletion(network: Network, route: Route): string {
  const tripCount = listAllTrips(route).length;
  const lostStops = findOrphanedStops(network, new Map([[route.id, []]]));
  const favoriteNames = lostStops
    .filter(stop => network.favorites.has(stop.id))
    .map(stop => stop.name);
  const losses = [
    tripCount > 0 ? `its ${formatCount(tripCount, 'trip')}` : '',
    lostStops.length > 0 ? `${formatCount(lostStops.length, 'stop')} that no other route uses` : '',
  ].filter(Boolean);
  const favoriteNoun = favoriteNames.length === 1 ? 'stop' : 'stops';
  return [
    losses.length > 0 && `This also deletes ${formatNameList(losses)}.`,
    favoriteNames.length > 0 &&
      `You will lose your favourite ${favoriteNoun} ${formatNameList(favoriteNames)}.`,
    'The route stays in Recently deleted for 30 days.',
  ]
    .filter(Boolean)
    .join(' ');
}
