import { ALLOWED_DAYS_OF_WEEK, getDayName } from '../daysOfWeek';
import { MAX_LABEL_LENGTH } from '../limits';

const ALL_DAYS = ALLOWED_DAYS_OF_WEEK.holiday;
const MIN_DAY_PREFIX_LENGTH = 3;
const DAYS_BY_WORD = new Map([
  ['daily', ALL_DAYS],
  ['all', ALL_DAYS],
  ['everyday', ALL_DAYS],
  ['weekday', ALLOWED_DAYS_OF_WEEK.weekday],
  ['weekend', ALLOWED_DAYS_OF_WEEK.weekend],
]);

/** Words that describe a trip beside its days, as in "Wed PM" and "Friday late bus". */
const TRIP_WORDS = /\b(?:am|pm|morning|afternoon|evening|early|late|bus|trip|service)\b/gi;

function parseDay(word: string): number | undefined {
  return ALL_DAYS.find(
    day => word.length >= MIN_DAY_PREFIX_LENGTH && getDayName(day).toLowerCase().startsWith(word),
  );
}

/** Parses "wed", "wednesdays", "weekdays" or "mon-fri". */
function parseDayTerm(term: string): readonly number[] | undefined {
  const words = term.split('-').map(word => word.replace(/s$/, ''));
  const days = words.map(parseDay);
  const [first, last] = [days[0], days.at(-1)];
  if (first === undefined || last === undefined || words.length > 2) {
    return DAYS_BY_WORD.get(words.join());
  }
  return ALL_DAYS.filter(day =>
    first <= last ? day >= first && day <= last : day >= first || day <= last,
  );
}

/** Returns the ISO weekdays of "Wed only", "Not Wed", "Mon–Wed" or "Mon, Fri", or `undefined`. */
export function parseDaysText(text: string): number[] | undefined {
  const words = text
    .toLowerCase()
    .replace(/\./g, '')
    .replace('every day', 'everyday')
    .replace(/ ?[-–—] ?| to /g, '-')
    .split(/[ ,;/&+]+/)
    .filter(word => !['', 'only', 'and', 'on'].includes(word));
  const isNegated = ['not', 'except'].includes(words[0] ?? '');
  const terms = words.slice(isNegated ? 1 : 0).map(parseDayTerm);
  if (terms.length === 0 || terms.includes(undefined)) {
    return undefined;
  }
  const listedDays = terms.flat();
  return ALL_DAYS.filter(day => listedDays.includes(day) !== isNegated);
}

/** Like `parseDaysText`, and also finds the days in "Trip 3 (Wed only)", "3 Wed" and "Wed PM". */
export function findDaysInLabel(label: string): number[] | undefined {
  if (label.length > MAX_LABEL_LENGTH) {
    return undefined;
  }
  const text = label.replace(TRIP_WORDS, '').trim();
  const days = parseDaysText(/\(([^()]*)\)$/.exec(text)?.[1] ?? text);
  return days ?? parseDaysText(text.replace(/^\D*\d+\W*/, ''));
}
