import Papa from 'papaparse';
import { ALLOWED_DAYS_OF_WEEK, getShortDayName, normalizeDaysOfWeek } from '../daysOfWeek';
import type { DayType, Trip } from '../model';
import { escapeStopName } from './labels';

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Formats 1510 as "25:10", which a spreadsheet keeps as a time on the next day. */
function formatCell(minutes: number | null | undefined): string {
  if (minutes === null || minutes === undefined) {
    return '-';
  }
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

function formatDays({ daysOfWeek }: Trip, dayType: DayType): string {
  const canRun = ALLOWED_DAYS_OF_WEEK[dayType].some(day => daysOfWeek?.includes(day));
  const days = canRun ? normalizeDaysOfWeek(daysOfWeek, dayType) : daysOfWeek;
  return days?.map(getShortDayName).join(' ') ?? '';
}

/** Writes one row per visit and one column per trip, in the form that `parseTimetable` reads. */
export function writeScheduleCsv(
  stopNames: readonly string[],
  trips: readonly Trip[],
  dayType: DayType,
): string {
  const dayTexts = trips.map(trip => formatDays(trip, dayType));
  const rows = [
    ['Stop', ...trips.map((_, index) => `Trip ${index + 1}`)],
    ...(dayTexts.some(Boolean) ? [['Days', ...dayTexts]] : []),
    ...stopNames.map((name, stopIndex) => [
      escapeStopName(name),
      ...trips.map(trip => formatCell(trip.stopMinutes[stopIndex])),
    ]),
  ];
  // Quotes keep a name in one cell for a spreadsheet that splits at semicolons or tabs.
  const csv = Papa.unparse(rows, { quotes: (text: string) => /[;\t]/.test(text) });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
