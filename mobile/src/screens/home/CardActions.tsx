import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { LiveButton } from '../../components/LiveButton/LiveButton';
import type { Departure } from '../../domain/departures';
import { formatClockTime } from '../../domain/format';
import { getFireInstant } from '../../domain/reminders/leadTime';
import { findReminder } from '../../domain/reminders/reminder';
import { useReminders } from '../../hooks/useReminders';
import { useSettings } from '../../hooks/useSettings';
import { getTextColorOn } from '../../theme/contrast';

export interface CardActionsProps {
  departure: Departure;
  onRemind(departure: Departure): void;
}

/** The buttons of the "Next departure" card, on the route's colour. */
export function CardActions({ departure, onRemind }: CardActionsProps): ReactElement {
  const { use24h } = useSettings();
  const { color } = departure.route;
  const reminder = findReminder(useReminders(), departure);
  const fireTime = reminder && formatClockTime(getFireInstant(departure, reminder.leadMin), use24h);
  return (
    <ButtonRow isCompact>
      <Button
        label={fireTime ?? 'Remind me'}
        aria-label={fireTime && `Edit the reminder at ${fireTime}`}
        icon={reminder ? BellRing : Bell}
        size="medium"
        customColors={{ background: getTextColorOn(color), content: color }}
        onPress={() => onRemind(departure)}
      />
      <LiveButton departure={departure} variant="onCard" />
    </ButtonRow>
  );
}
