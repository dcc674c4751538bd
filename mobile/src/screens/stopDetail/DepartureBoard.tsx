import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip/Chip';
import { ChipRow } from '../../components/ChipRow/ChipRow';
import { NoServiceNotice } from '../../components/NoServiceNotice/NoServiceNotice';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import type { Departure } from '../../domain/departures';
import { formatRelativeDate } from '../../domain/format';
import type { Stop } from '../../domain/model';
import { getRoutesAtStop, type Network } from '../../domain/network';
import { buildStopBoard } from '../../domain/stopBoard';
import { compareByName } from '../../domain/text';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { listBoardItems, type BoardItem } from './boardItems';
import { BoardRow } from './BoardRow';
import { StopCard } from './StopCard';

/** A busy stop has thousands of departures a week, so the list grows as it scrolls. */
const PAGE_SIZE = 60;

export interface DepartureBoardProps {
  network: Network;
  stop: Stop;
  now: Date;
  onRemind(departure: Departure): void;
}

/** The stop's card, the route filter and the upcoming departures, as one list. */
export const DepartureBoard = memo(function DepartureBoardView({
  network,
  stop,
  now,
  onRemind,
}: DepartureBoardProps): ReactElement {
  const { colors } = useTheme();
  const contentStyle = useListContentStyle();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [chosenRouteName, setChosenRouteName] = useState<string>();

  const routes = useMemo(
    () => getRoutesAtStop(network, stop.id).sort(compareByName),
    [network, stop.id],
  );
  const routeNames = [...new Set(routes.map(route => route.name))];
  // The chosen route may have been renamed or deleted since.
  const routeName = routeNames.find(name => name === chosenRouteName);
  const board = buildStopBoard(network, stop.id, { now, limit, routeName });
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
        onPressBell={() => onRemind(departure)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <StopCard stop={stop} routes={routes} stops={network.stops} />
      {routeNames.length > 1 && (
        <ChipRow>
          {[undefined, ...routeNames].map(name => (
            <Chip
              key={name ?? ''}
              label={name ?? 'All'}
              aria-label={name === undefined ? 'Show all routes' : `Show only ${name}`}
              isSelected={name === routeName}
              onPress={() => setChosenRouteName(name)}
            />
          ))}
        </ChipRow>
      )}
      {board.noService && (
        <NoServiceNotice
          title={board.noService.title}
          message={board.noService.nextService ?? 'Open the route to add times for this stop.'}
        />
      )}
    </View>
  );

  return (
    <FlashList
      data={items}
      stickyHeaderIndices={items.flatMap((item, index) => (item.kind === 'day' ? index : []))}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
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
