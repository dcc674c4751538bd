import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { LeadTimeField } from '../../components/LeadTimeField/LeadTimeField';
import { ListRow } from '../../components/ListRow/ListRow';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import { Switch } from '../../components/Switch/Switch';
import { Text } from '../../components/Text/Text';
import { getDepartureStopId, type Departure } from '../../domain/departures';
import { getStopName } from '../../domain/network';
import {
  getFireInstant,
  type ReminderOptions,
  type ReminderProposal,
} from '../../domain/reminders/leadTime';
import { formatDayAndTime, formatRepeatDays } from '../../domain/reminders/reminderText';
import { resolveServiceDay } from '../../domain/serviceDays';
import { useNetwork } from '../../hooks/useNetwork';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface OutcomeProps {
  departure: Departure;
  options: ReminderOptions;
  proposal: ReminderProposal | undefined;
  now: Date;
}

export interface ReminderFieldsProps extends OutcomeProps {
  showsOutcome: boolean;
  onChange(options: ReminderOptions): void;
  onValidityChange(isValid: boolean): void;
  onChangeStop?(): void;
}

/** The departure, the inputs of its reminder, and when that reminder would arrive. */
export function ReminderFields({
  showsOutcome,
  onChange,
  onValidityChange,
  onChangeStop,
  ...outcomeProps
}: ReminderFieldsProps): ReactElement {
  const { colors } = useTheme();
  const { stops, holidays } = useNetwork();
  const { use24h } = useSettings();
  const { departure, options, now } = outcomeProps;
  const { dayType } = resolveServiceDay(departure.serviceDate, holidays);
  const time = formatDayAndTime(departure.departsAt, now, use24h);
  return (
    <>
      <ListRow
        isNamedByContent
        title={getStopName(stops, getDepartureStopId(departure))}
        subtitle={`${departure.isArrival ? 'arrives' : 'leaves'} ${time}`}
        leading={<RouteBadge route={departure.route} />}
        trailing={
          onChangeStop && (
            <Text variant="label" color="accentText">
              Change
            </Text>
          )
        }
        accessibilityHint={onChangeStop && 'Changes the stop'}
        onPress={onChangeStop}
        style={{ backgroundColor: colors.surfaceMuted }}
      />
      <View>
        <LeadTimeField
          initialValue={options.leadMin}
          onChange={leadMin => onChange({ ...options, leadMin })}
          onValidityChange={onValidityChange}
        />
        <ListRow
          title="Repeat"
          subtitle={formatRepeatDays(dayType, departure.trip.daysOfWeek)}
          style={styles.repeatRow}
          action={
            <Switch
              aria-label="Repeat"
              value={options.repeat}
              onChange={repeat => onChange({ ...options, repeat })}
            />
          }
        />
      </View>
      {showsOutcome && <Outcome {...outcomeProps} />}
    </>
  );
}

function Outcome({ departure, options, proposal, now }: OutcomeProps): ReactElement {
  const { use24h } = useSettings();
  if (!proposal) {
    return (
      <Banner
        variant="warning"
        icon={Clock}
        title="Too late for this bus"
        message={
          options.repeat
            ? 'It doesn’t run again. Choose a later bus.'
            : 'Choose a later bus, or turn on Repeat.'
        }
      />
    );
  }

  const { firstDeparture, leadMin, repeat } = proposal;
  const time = formatDayAndTime(getFireInstant(firstDeparture, leadMin), now, use24h);
  if (leadMin < options.leadMin) {
    return (
      <Banner
        variant="warning"
        icon={Clock}
        title={`Too late for ${options.leadMin} min`}
        message={`The longest that still fits is ${leadMin} min, ${time}.`}
      />
    );
  }
  return (
    <Banner
      icon={BellRing}
      title={`${repeat ? 'Next reminder' : 'Reminder'} ${time}`}
      message={
        firstDeparture.departsAt > departure.departsAt
          ? `This bus is too soon for ${leadMin} min.`
          : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  repeatRow: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
});
