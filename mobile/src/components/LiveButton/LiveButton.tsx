import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import type { Departure } from '../../domain/departures';
import { getTextColorOn, mixColors } from '../../theme/contrast';
import { BLACK, WHITE } from '../../theme/tokens';
import { Button, type ButtonColors } from '../Button/Button';
import { useLiveActivity } from './useLiveActivity';

const CARD_SHADE_FRACTION = 0.2;

const START_LABELS = { onCard: 'Follow live', bar: 'Live' };

export interface LiveButtonProps {
  departure: Departure;
  /** `onCard` sits on the route's colour, and `bar` in an action bar. */
  variant: 'onCard' | 'bar';
}

/** Shades `routeColor` away from its text colour, which only raises the contrast. */
function getCardColors(routeColor: string, isRunning: boolean): ButtonColors {
  const content = getTextColorOn(routeColor);
  const background = mixColors(routeColor, content === WHITE ? BLACK : WHITE, CARD_SHADE_FRACTION);
  return { background, content, border: isRunning ? content : background };
}

/** Starts and stops the Live Activity of `departure`'s trip and service date. */
export function LiveButton({ departure, variant }: LiveButtonProps): ReactElement {
  const { isRunning, isBusy, toggleActivity } = useLiveActivity(departure);
  const isOnCard = variant === 'onCard';
  return (
    <Button
      label={isRunning ? 'Stop live' : START_LABELS[variant]}
      aria-label={isRunning ? 'Stop live countdown' : 'Follow live'}
      icon={isRunning ? TimerOff : Timer}
      variant={isRunning ? 'dangerTonal' : 'primary'}
      size="medium"
      customColors={isOnCard ? getCardColors(departure.route.color, isRunning) : undefined}
      isLoading={isBusy}
      onPress={toggleActivity}
    />
  );
}
