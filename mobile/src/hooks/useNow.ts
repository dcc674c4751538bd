import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { floorToMinute, MILLISECONDS_PER_MINUTE } from '../domain/departures';
import { useServices } from '../services/ServicesContext';

/** Returns the current time. It changes on the minute, on foreground, and when the clock jumps. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    // A new object each time, so that a time zone change renders even at the same instant.
    const refresh = (): void => setNow(new Date(clock.getNow()));
    const delay = floorToMinute(now) + MILLISECONDS_PER_MINUTE - clock.getNow().getTime();
    const timer = setTimeout(refresh, Math.min(delay, MILLISECONDS_PER_MINUTE));
    const unsubscribeFromClock = clock.subscribe(refresh);
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        refresh();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribeFromClock();
      appStateSubscription.remove();
    };
  }, [clock, now]);

  return now;
}
