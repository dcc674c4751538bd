import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useMemo, useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { IconButton } from '../../components/IconButton/IconButton';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import type { Departure } from '../../domain/departures';
import { formatCount, formatDate, joinDetails } from '../../domain/format';
import { getGreeting } from '../../domain/home';
import { resolveToday } from '../../domain/serviceDays';
import { useAppStores } from '../../hooks/useAppStores';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { ReminderSheet } from '../reminders/ReminderSheet';
import { HomeList } from './HomeList';
import { Welcome } from './Welcome';

/** Returns the warning about unreadable records, until the user dismisses it. */
function useQuarantineBanner(): ReactElement | null {
  const { quarantinedCount } = useAppStores();
  const [isDismissed, setIsDismissed] = useState(false);
  return useMemo(
    () =>
      quarantinedCount > 0 && !isDismissed ? (
        <Banner
          variant="warning"
          title={`${formatCount(quarantinedCount, 'saved item')} couldn’t be read`}
          message="Everything else is intact. If a route or a stop is missing, import its file again."
          action={{ label: 'Dismiss', onPress: () => setIsDismissed(true) }}
        />
      ) : null,
    [quarantinedCount, isDismissed],
  );
}

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const network = useFocusedValue(useNetwork());
  const now = useFocusedValue(useNow());
  const banner = useQuarantineBanner();
  const [reminderDeparture, setReminderDeparture] = useState<Departure>();

  if (network.routes.size === 0) {
    return (
      <Screen header={<ScreenHeader title="Timepoint" subtitle="your routes, your timetable" />}>
        {banner}
        <Welcome />
      </Screen>
    );
  }

  const { date, dayType } = resolveToday(now, network.holidays);
  const subtitle = joinDetails(formatDate(date), `${dayType} service`);
  const header = (
    <ScreenHeader
      title={getGreeting(now)}
      subtitle={subtitle}
      actions={
        <IconButton
          icon={Bell}
          aria-label="Reminders"
          onPress={() => navigation.navigate('Reminders')}
        />
      }
    />
  );
  return (
    <Screen layout="fixed" header={header}>
      <HomeList network={network} now={now} banner={banner} onRemind={setReminderDeparture} />
      {reminderDeparture && (
        <ReminderSheet
          departure={reminderDeparture}
          onClose={() => setReminderDeparture(undefined)}
        />
      )}
    </Screen>
  );
}
