import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AdDock, AdSpacer } from '../../components/AdDock/AdDock';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { Tag } from '../../components/Tag/Tag';
import { Text } from '../../components/Text/Text';
import { VirtualList } from '../../components/VirtualList/VirtualList';
import { toIsoDate } from '../../domain/dates';
import { listReminderEntries, type ReminderEntry } from '../../domain/reminders/reminderList';
import { formatDayAndTime } from '../../domain/reminders/reminderText';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { useReminders, useReminderStatus } from '../../hooks/useReminders';
import { useSettings } from '../../hooks/useSettings';
import type { StackScreenProps } from '../../navigation/types';
import { MAX_PENDING_NOTIFICATIONS } from '../../services/notifier';
import { spacing } from '../../theme/tokens';
import { listReminderItems, type ReminderItem } from './reminderItems';
import { MovedRemindersBanner } from './ReminderNotices';
import { ReminderProblemBanner } from './ReminderProblemBanner';
import { ReminderRow } from './ReminderRow';
import { ReminderSheet } from './ReminderSheet';
import { ReplacementSheet } from './ReplacementSheet';
import { useReminderActions } from './useReminderActions';

export function RemindersScreen({ navigation }: StackScreenProps<'Reminders'>): ReactElement {
  const network = useFocusedValue(useNetwork());
  const now = useFocusedValue(useNow());
  const entries = listReminderEntries(network, useReminders(), now);
  const { deleteReminder } = useReminderActions();
  const contentStyle = useListContentStyle();
  const [openEntry, setOpenEntry] = useState<ReminderEntry>();
  const closeSheet = (): void => setOpenEntry(undefined);

  if (entries.length === 0) {
    return (
      <Screen header={<ScreenHeader title="Reminders" leading="back" />}>
        <EmptyState
          icon={Bell}
          title="No reminders yet"
          message="Open a stop and tap the bell beside your bus. Timepoint tells you before it leaves, even offline."
        >
          <Button
            label="Find your bus"
            onPress={() => navigation.popTo('Tabs', { screen: 'Routes' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  function renderItem({ item }: { item: ReminderItem }): ReactElement {
    switch (item.kind) {
      case 'day':
        return <SectionLabel placement="list">{item.label}</SectionLabel>;
      case 'attention':
        return (
          <View style={styles.attention}>
            <View accessible role="heading">
              <Tag label="Needs attention" tone="warning" />
            </View>
            <Text variant="caption" color="textSecondary" style={styles.advice}>
              The bus no longer runs. Tap a reminder to choose another.
            </Text>
          </View>
        );
      case 'reminder':
        return (
          <ReminderRow
            entry={item.entry}
            stops={network.stops}
            today={toIsoDate(now)}
            position={item.position}
            onPress={() => setOpenEntry(item.entry)}
            onDelete={() => deleteReminder(item.entry.reminder)}
          />
        );
    }
  }

  const subtitle = `${entries.length} set on this device`;
  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader title="Reminders" subtitle={subtitle} leading="back" />}
    >
      <VirtualList
        data={listReminderItems(entries, now)}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        renderItem={renderItem}
        contentContainerStyle={contentStyle}
        ListFooterComponent={AdSpacer}
        ListHeaderComponent={
          <View style={styles.banners}>
            <ReminderProblemBanner />
            <MovedRemindersBanner network={network} />
            <LimitBanner now={now} />
          </View>
        }
      />
      <AdDock />
      {openEntry?.departure && (
        <ReminderSheet
          departure={openEntry.departure}
          reminder={openEntry.reminder}
          onClose={closeSheet}
        />
      )}
      {openEntry && !openEntry.departure && (
        <ReplacementSheet
          network={network}
          now={now}
          reminder={openEntry.reminder}
          onSelect={departure => setOpenEntry({ ...openEntry, departure })}
          onDelete={() => deleteReminder(openEntry.reminder)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

function LimitBanner({ now }: { now: Date }): ReactElement | null {
  const { coveredUntil } = useReminderStatus();
  const { use24h } = useSettings();
  return coveredUntil === undefined ? null : (
    <Banner
      title={`Reminders are set until ${formatDayAndTime(coveredUntil, now, use24h)}`}
      message={`Only the next ${MAX_PENDING_NOTIFICATIONS} notifications fit on this phone. Open Timepoint before then to keep them coming.`}
    />
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.md },
  attention: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
  },
  advice: { paddingHorizontal: spacing.xs },
});
