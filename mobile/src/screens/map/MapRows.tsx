import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton/IconButton';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow, type ListRowProps } from '../../components/ListRow/ListRow';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import { formatCount, formatDirection, formatNameList, joinDetails } from '../../domain/format';
import type { Route, Stop } from '../../domain/model';
import { getRoutesAtStop, type Network } from '../../domain/network';
import type { MapActions } from './mapActions';

const MAX_ROUTE_NAME_COUNT = 1;

interface MapRowProps extends Pick<ListRowProps, 'position'> {
  network: Network;
  actions: MapActions;
}

/** "to Science Park · 6 stops" */
export function describeRoute(network: Network, route: Route): string {
  const stopCount = route.stopIds.length;
  return joinDetails(
    stopCount > 1 && formatDirection(network.stops, route),
    formatCount(stopCount, 'stop'),
  );
}

/** "North Campus and 3 more" */
export function describeStop(network: Network, stop: Stop): string {
  const routeNames = getRoutesAtStop(network, stop.id).map(route => route.name);
  return formatNameList(routeNames, MAX_ROUTE_NAME_COUNT);
}

export const RouteRow = memo(function RouteRowView({
  network,
  route,
  position,
  actions,
}: MapRowProps & { route: Route }): ReactElement {
  return (
    <RecordRow
      isNamedByContent
      title={route.name}
      subtitle={describeRoute(network, route)}
      position={position}
      leading={<RouteBadge route={route} />}
      onSelect={() => actions.selectRoute(route)}
      onOpen={() => actions.openRoute(route.id)}
    />
  );
});

export const StopRow = memo(function StopRowView({
  network,
  stop,
  position,
  actions,
}: MapRowProps & { stop: Stop }): ReactElement {
  return (
    <RecordRow
      title={stop.name}
      subtitle={describeStop(network, stop)}
      position={position}
      leading={<IconTile icon={MapPin} />}
      onSelect={() => actions.selectStop(stop)}
      onOpen={() => actions.openStop(stop.id)}
    />
  );
});

interface RecordRowProps extends ListRowProps {
  /** Shows the record on the map. */
  onSelect(): void;
  /** Opens the record's own screen. */
  onOpen(): void;
}

function RecordRow({ onSelect, onOpen, ...rowProps }: RecordRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      accessibilityHint="Shows it on the map"
      onPress={onSelect}
      action={
        <IconButton
          icon={ChevronRight}
          aria-label={`Open ${rowProps.title}`}
          variant="plain"
          onPress={onOpen}
        />
      }
    />
  );
}
