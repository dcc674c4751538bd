import { MILLISECONDS_PER_MINUTE, type Departure } from '../departures';
import { MAX_LEAD_MINUTES } from '../limits';
import type { Network } from '../network';
import { findNextRun } from '../tripRuns';

export interface ReminderOptions {
  leadMin: number;
  repeat: boolean;
}

/** Returns the epoch milliseconds at which the notification for `departure` is due. */
export function getFireInstant({ departsAt }: Departure, leadMin: number): number {
  return departsAt - leadMin * MILLISECONDS_PER_MINUTE;
}

/** Returns the longest lead time whose notification is due after `now`; 0 when there is none. */
function getLongestLeadMinutes({ departsAt }: Departure, now: Date): number {
  const minuteCount = Math.ceil((departsAt - now.getTime()) / MILLISECONDS_PER_MINUTE) - 1;
  return Math.min(Math.max(minuteCount, 0), MAX_LEAD_MINUTES);
}

export interface ReminderProposal extends ReminderOptions {
  /** The first run that gets a notification. */
  firstDeparture: Departure;
}

/**
 * Returns what can be saved for `options`, or `undefined` if no notification would follow. When
 * its lead time has passed, a one-off reminder takes the longest one that still fits, and a
 * repeating one starts with the next run.
 */
export function proposeReminder(
  holidays: Network['holidays'],
  departure: Departure,
  { leadMin, repeat }: ReminderOptions,
  now: Date,
): ReminderProposal | undefined {
  if (repeat) {
    const isInTime = (run: Departure): boolean => getFireInstant(run, leadMin) > now.getTime();
    const firstDeparture = findNextRun(holidays, departure, now, isInTime);
    return firstDeparture && { leadMin, repeat, firstDeparture };
  }
  const fittingLeadMin = Math.min(leadMin, getLongestLeadMinutes(departure, now));
  return fittingLeadMin > 0
    ? { leadMin: fittingLeadMin, repeat, firstDeparture: departure }
    : undefined;
}
