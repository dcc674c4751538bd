import { toIsoDate } from '../dates';
import { formatDaysOfWeek, type DaysOfWeek } from '../daysOfWeek';
import { getDepartureStopId, type Departure } from '../departures';
import {
  formatClockTime,
  formatCount,
  formatDirection,
  formatMinutes,
  formatNameList,
  formatRelativeDate,
  joinDetails,
} from '../format';
import type { DayType } from '../model';
import { getStopName, type Network } from '../network';
import type { Reminder } from './reminder';

const REPEAT_LABELS: Record<DayType, string> = {
  weekday: 'weekdays',
  weekend: 'weekends',
  holiday: 'holidays',
};

/** The clock time comes first: a phone can deliver late, and truncates a long title. */
export function describeNotification(
  { stops }: Network,
  departure: Departure,
  leadMin: number,
  use24h: boolean,
): { title: string; body: string } {
  const { route, trip, departsAt, isArrival } = departure;
  const stopName = getStopName(stops, getDepartureStopId(departure));
  return {
    title: joinDetails(formatClockTime(departsAt, use24h), route.name),
    body: isArrival
      ? `Arrives in ${leadMin} min at ${stopName}`
      : joinDetails(
          `Leaves in ${leadMin} min from ${stopName}`,
          formatDirection(stops, route, trip, departure.stopIndex),
        ),
  };
}

/** "today at 08:10", "Mon 6 Sep at 07:20" */
export function formatDayAndTime(instant: number, now: Date, use24h: boolean): string {
  const day = formatRelativeDate(toIsoDate(new Date(instant)), now);
  return `${day} at ${formatClockTime(instant, use24h)}`;
}

/** "weekdays", "Wed only", "holidays, Mon–Fri" */
export function formatRepeatDays(dayType: DayType, daysOfWeek: DaysOfWeek): string {
  const days = formatDaysOfWeek(daysOfWeek, dayType);
  return days && dayType === 'holiday'
    ? `${REPEAT_LABELS.holiday}, ${days}`
    : (days ?? REPEAT_LABELS[dayType]);
}

/** Returns the notice about the reminders that have moved, if any have. */
export function describeMoves(
  { routes, stops }: Network,
  reminders: readonly Reminder[],
  use24h: boolean,
): { title: string; message: string } | undefined {
  const moves = [...reminders]
    .sort((a, b) => a.minutes - b.minutes)
    .flatMap(({ movedFrom, minutes, routeId, stopId }) =>
      movedFrom
        ? {
            from: formatMinutes(movedFrom.minutes, use24h),
            to: formatMinutes(minutes, use24h),
            busName: `${routes.get(routeId)?.name ?? 'The bus'} at ${getStopName(stops, stopId)}`,
          }
        : [],
    );
  const [move] = moves;
  if (moves.length > 1) {
    return {
      title: `${formatCount(moves.length, 'reminder')} moved with the timetable`,
      message: `${formatNameList(moves.map(({ from, to }) => `${from} to ${to}`))}.`,
    };
  }
  return (
    move && {
      title: `Your ${move.from} reminder moved to ${move.to}`,
      message: `${move.busName} has new times.`,
    }
  );
}

/** Puts the count of lost reminders before the confirmation `message`. */
export function addReminderLoss(message: string, reminderCount: number): string {
  return reminderCount === 0
    ? message
    : `You will lose ${formatCount(reminderCount, 'reminder')}. ${message}`;
}
