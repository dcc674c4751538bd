import { format } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { clock } from './standIns/clock';

/** Calls `listener` every second, and when the stand-in clock jumps. */
export function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, 1000);
  const unsubscribe = clock.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Returns the stand-in clock's time in the date-fns `pattern`, and keeps it current. */
export function useClockTime(pattern: string): string {
  return useSyncExternalStore(subscribeToTicks, () => format(clock.getNow(), pattern));
}
