import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { toIsoDate } from '../../domain/dates';
import { formatRelativeDate } from '../../domain/format';
import type { Network } from '../../domain/network';
import { findNextHolidayDate } from '../../domain/nextHoliday';
import { listReminderEntries } from '../../domain/reminders/reminderList';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { useReminders } from '../../hooks/useReminders';
import { useSettings } from '../../hooks/useSettings';
import { LeadTimeSheet } from './LeadTimeSheet';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';
import { useUpdateSettings } from './useUpdateSettings';

const TIME_FORMATS = [
  { value: false, label: '12 h' },
  { value: true, label: '24 h' },
];

export function TimetablesSection(): ReactElement {
  const navigation = useNavigation();
  const network = useNetwork();
  const now = useNow();
  const reminderCount = listReminderEntries(network, useReminders(), now).length;
  const { defaultLeadMin, use24h } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isEditingLeadTime, setIsEditingLeadTime] = useState(false);

  return (
    <>
      <SettingsSection title="Timetables">
        <SettingsRow
          icon={CalendarDays}
          title="Holidays"
          subtitle={describeHolidays(network.holidays, now)}
          onPress={() => navigation.navigate('Holidays')}
        />
        <SettingsRow
          icon={BellRing}
          title="Reminders"
          subtitle={reminderCount === 0 ? 'none yet' : `${reminderCount} set`}
          onPress={() => navigation.navigate('Reminders')}
        />
        <SettingsRow
          icon={Bell}
          title="Default reminder"
          subtitle={`${defaultLeadMin} min before`}
          onPress={() => setIsEditingLeadTime(true)}
        />
        <SettingsRow
          icon={Clock}
          title="Time format"
          control={
            <SegmentedControl
              aria-label="Time format"
              size="compact"
              segments={TIME_FORMATS}
              value={use24h}
              onChange={value => updateSettings({ use24h: value })}
            />
          }
        />
      </SettingsSection>
      {isEditingLeadTime && (
        <LeadTimeSheet
          initialMinutes={defaultLeadMin}
          onSave={minutes =>
            updateSettings({ defaultLeadMin: minutes }, () => setIsEditingLeadTime(false))
          }
          onClose={() => setIsEditingLeadTime(false)}
        />
      )}
    </>
  );
}

function describeHolidays(holidays: Network['holidays'], now: Date): string {
  const nextDate = findNextHolidayDate(holidays, toIsoDate(now));
  if (nextDate) {
    return `next: ${formatRelativeDate(nextDate, now)}`;
  }
  return holidays.size === 0 ? 'none yet' : 'none coming up';
}
