import type { ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { VirtualList } from '../../components/VirtualList/VirtualList';
import { toIsoDate } from '../../domain/dates';
import type { Departure } from '../../domain/departures';
import { listBoardingRouteNames } from '../../domain/directTrips';
import { formatRelativeDate } from '../../domain/format';
import type { IsoDate, Stop } from '../../domain/model';
import { getRoutesAtStop, type Network } from '../../domain/network';
import { buildStopBoard } from '../../domain/stopBoard';
import { compareByName } from '../../domain/text';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { BoardChips } from './BoardChips';
import { listBoardItems, type BoardItem } from './boardItems';
import { BoardNotice } from './BoardNotice';
import { BoardRow } from './BoardRow';
import { DestinationField } from './DestinationField';
import { StopCard } from './StopCard';

/** A busy stop has thousands of departures a week, so the list grows as it scrolls. */
const PAGE_SIZE = 60;

export interface DepartureBoardProps {
  network: Network;
  stop: Stop;
  now: Date;
  /** A date after today. Absent while the board follows the clock. */
  date: IsoDate | undefined;
  onChangeDate(date: IsoDate | undefined): void;
  onRemind(departure: Departure): void;
}

/** The stop's card, the filters and the upcoming departures, as one list. */
export const DepartureBoard = memo(function DepartureBoardView({
  network,
  stop,
  now,
  date,
  onChangeDate,
  onRemind,
}: DepartureBoardProps): ReactElement {
  const { colors } = useTheme();
  const contentStyle = useListContentStyle();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [chosenRouteName, setChosenRouteName] = useState<string>();
  const [chosenDestinationId, setChosenDestinationId] = useState<string>();
  const today = toIsoDate(now);

  const routes = useMemo(
    () => getRoutesAtStop(network, stop.id).sort(compareByName),
    [network, stop.id],
  );
  // The chosen stop or route may have been renamed, changed or deleted since.
  const boardingNames = useMemo(
    () => listBoardingRouteNames(network, stop.id, chosenDestinationId),
    [network, stop.id, chosenDestinationId],
  );
  const destination =
    boardingNames.size > 0 ? network.stops.get(chosenDestinationId ?? '') : undefined;
  const destinationId = destination?.id;
  const routeNames = [...new Set(routes.map(route => route.name))].filter(
    name => !destination || boardingNames.has(name),
  );
  const routeName = routeNames.find(name => name === chosenRouteName);
  const board = buildStopBoard(network, stop.id, { now, limit, routeName, destinationId, date });
  const items = listBoardItems(board);

  function renderItem({ item, target }: ListRenderItemInfo<BoardItem>): ReactElement {
    if (item.kind === 'day') {
      const stickyStyle = [styles.stickyLabel, { backgroundColor: colors.background }];
      return (
        <View style={target === 'StickyHeader' && stickyStyle}>
          <SectionLabel placement="list">{formatRelativeDate(item.date, now)}</SectionLabel>
        </View>
      );
    }
    const { departure, position } = item;
    return (
      <BoardRow
        network={network}
        departure={departure}
        now={now}
        position={position}
        destinationId={destinationId}
        onPressBell={() => onRemind(departure)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      {!destination && <StopCard stop={stop} routes={routes} stops={network.stops} today={today} />}
      {(boardingNames.size > 0 || chosenDestinationId !== undefined) && (
        <DestinationField
          origin={stop}
          destination={destination}
          onChange={setChosenDestinationId}
        />
      )}
      {routes.some(route => route.schedules.length > 0) && (
        <BoardChips
          date={date}
          today={today}
          routeNames={routeNames}
          routeName={routeName}
          onChangeDate={onChangeDate}
          onChangeRouteName={setChosenRouteName}
        />
      )}
      {board.noService && (
        <BoardNotice
          noService={board.noService}
          nextDate={board.nextDate}
          route={routes.find(route => route.name === routeName) ?? routes[0]}
          onChangeDate={onChangeDate}
        />
      )}
    </View>
  );

  return (
    <VirtualList
      data={items}
      stickyHeaderIndices={items.flatMap((item, index) => (item.kind === 'day' ? index : []))}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      renderItem={renderItem}
      onEndReached={board.hasMore ? () => setLimit(limit + PAGE_SIZE) : undefined}
      onEndReachedThreshold={2}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={header}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  stickyLabel: { paddingHorizontal: spacing.lg },
});
