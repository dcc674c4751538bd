import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { formatCount } from '../../domain/format';
import type { Network } from '../../domain/network';
import { acknowledgeMove } from '../../domain/reminders/followTrips';
import { listReminderEntries } from '../../domain/reminders/reminderList';
import { describeMoves } from '../../domain/reminders/reminderText';
import { useAppStores } from '../../hooks/useAppStores';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useReminders } from '../../hooks/useReminders';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useSettings } from '../../hooks/useSettings';

export interface NoticeProps {
  network: Network;
  now: Date;
}

/** Tells the user about reminders whose time has changed, until they dismiss it. */
export function MovedRemindersBanner({
  network,
}: Pick<NoticeProps, 'network'>): ReactElement | null {
  const { reminderStore } = useAppStores();
  const { use24h } = useSettings();
  const runSaveAction = useSaveAction();
  const reminders = useReminders();
  const text = describeMoves(network, reminders, use24h);
  const dismissMoves = (): Promise<boolean> =>
    runSaveAction(() => reminderStore.replaceReminders(reminders.map(acknowledgeMove)));
  return text ? (
    <Banner {...text} icon={BellRing} action={{ label: 'Dismiss', onPress: dismissMoves }} />
  ) : null;
}

/** Leads to the Reminders screen while a reminder has no bus. */
export function AttentionBanner({ network, now }: NoticeProps): ReactElement | null {
  const navigation = useNavigation();
  // Home pauses `network` while it is hidden, and newer reminders would not match it.
  const reminders = useFocusedValue(useReminders());
  const reminderCount = listReminderEntries(network, reminders, now).filter(
    entry => !entry.departure,
  ).length;
  return reminderCount > 0 ? (
    <Banner
      variant="warning"
      title={`${formatCount(reminderCount, 'reminder needs', 'reminders need')} attention`}
      message={`${reminderCount === 1 ? 'Its bus no longer runs' : 'Their buses no longer run'}.`}
      action={{ label: 'Review', onPress: () => navigation.navigate('Reminders') }}
    />
  ) : null;
}
