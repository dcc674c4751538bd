import { useScrollToTop } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { memo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AdDock, AdSpacer } from '../../components/AdDock/AdDock';
import { Banner } from '../../components/Banner/Banner';
import { DeviceProblemBanner } from '../../components/DeviceProblemBanner/DeviceProblemBanner';
import { NoServiceNotice } from '../../components/NoServiceNotice/NoServiceNotice';
import { VirtualList, type VirtualListRef } from '../../components/VirtualList/VirtualList';
import type { Departure } from '../../domain/departures';
import { buildHomeSummary, describeHomeNoService, type HomeSummary } from '../../domain/home';
import type { Network } from '../../domain/network';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { spacing } from '../../theme/tokens';
import { AttentionBanner, MovedRemindersBanner } from '../reminders/ReminderNotices';
import { ReminderProblemBanner } from '../reminders/ReminderProblemBanner';
import { listHomeItems, type HomeItem } from './homeItems';
import { HomeRow } from './HomeRow';
import { NextDepartureCard } from './NextDepartureCard';

export interface HomeListProps {
  network: Network;
  now: Date;
  banner: ReactNode;
  onRemind(departure: Departure): void;
}

/** Home's content once there are routes. It recomputes only when a prop changes. */
export const HomeList = memo(function HomeListView({
  network,
  now,
  banner,
  onRemind,
}: HomeListProps): ReactElement {
  const listRef = useRef<VirtualListRef<HomeItem>>(null);
  useScrollToTop(listRef);
  const contentStyle = useListContentStyle();
  const summary = buildHomeSummary(network, now);

  return (
    <>
      <VirtualList
        ref={listRef}
        data={listHomeItems(summary)}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        renderItem={({ item }) => <HomeRow item={item} network={network} now={now} />}
        contentContainerStyle={contentStyle}
        ListFooterComponent={AdSpacer}
        ListHeaderComponent={
          <View style={styles.header}>
            {banner}
            <Headline summary={summary} network={network} now={now} onRemind={onRemind} />
            <DeviceProblemBanner />
            <ReminderProblemBanner />
            <AttentionBanner network={network} now={now} />
            <MovedRemindersBanner network={network} />
            {summary.favoriteStops.length === 0 && summary.nextDeparture && (
              <Banner
                icon={Star}
                title="Add a favourite stop"
                message="Open a route, tap your stop, then tap its star. Its next buses will show here."
              />
            )}
          </View>
        }
      />
      <AdDock />
    </>
  );
});

interface HeadlineProps extends Omit<HomeListProps, 'banner'> {
  summary: HomeSummary;
}

function Headline({ summary, network, now, onRemind }: HeadlineProps): ReactElement {
  if (summary.nextDeparture) {
    return (
      <NextDepartureCard
        departure={summary.nextDeparture}
        stops={network.stops}
        now={now}
        onRemind={onRemind}
      />
    );
  }
  const { title, nextService } = describeHomeNoService(network, summary, now);
  return (
    <NoServiceNotice
      title={title}
      message={nextService ?? 'Open a route and add a schedule to see its next bus here.'}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
