import { parseCellValue } from './cellValue';
import { findDaysInLabel } from './daysText';

/** What the heading of a row or column says that it lists. */
export type HeadingKind = 'stop' | 'trip' | 'days' | 'other';

/** Patterns for the headings of notes and other data. A unit may follow: "Distance (km)". */
const OTHER_HEADINGS = [
  'notes?|comments?|remarks?|source|version|total',
  '(?:last )?(?:updated|printed|issued|published)(?: on| at)?|last (?:update|modified|revised)',
  '(?:valid|effective) (?:from|until|to)|(?:school|academic) year|(?:office|opening|reception) hours',
  'duration|(?:travel|journey) time|distance|km|miles|fares?|prices?|cost',
  'driver|vehicle|seats|capacity|students|pupils|passengers',
  'phone|address|post ?code|zip(?: code)?|lat(?:itude)?|lng|lon(?:gitude)?',
  '(?:stop[ _])?(?:id|code|no|number)',
  String.raw`stops? ?[/\\] ?trips?|trips? ?[/\\] ?stops?`,
];
const UNIT = String.raw`\((?:k?m|mi|miles|mins?|minutes|[$£€])\)`;

const HEADING_PATTERNS: readonly [HeadingKind, RegExp][] = [
  [
    'stop',
    /^(?:(?:bus )?stops?(?:[ _]names?)?|pick.?up (?:points?|locations?)|stations|locations?|places?|haltestellen?|arrêts?|paradas?|fermata|pysäkki)$/,
  ],
  [
    'trip',
    /^(?:(?:trip|run|journey|service|bus|route|line|fahrt|viaje)s?(?:[ _]?(?:no|number|id|name|#))?|no|nr|number|#)$/,
  ],
  ['days', /^(?:days?|days of (?:the )?week|runs on)$/],
  ['other', new RegExp(`^(?:${OTHER_HEADINGS.join('|')})(?: ${UNIT})?$`)],
];

const TRIP_LABEL_PATTERN =
  /^(?:#? ?\d+[a-z]?|[a-z]\d+|(?:trip|run|journey|service|bus|route|line|no\.?|departure|time|fahrt|viaje) ?#? ?(?:\d+[a-z]?\b.*| [a-z])|(?:am|pm|morning|afternoon|evening|night|early|late|first|second|third|last|\d+(?:st|nd|rd|th))(?: (?:bus|run|trip))?(?: \d+)?|times?|start(?: times?)?|(?:arr|dep)(?:\.|ives?|ivals?|arts?|artures?)?(?: times?)?|pick.?up|drop.?off)$/;

/** A spreadsheet runs these as formulas, or converts them to numbers, dates or booleans. */
const CONVERTED_TEXT_PATTERN =
  /^[=+\-@＝＋－＠\t\r]|^[\d(.$£€][\d\s.,:/%()e+-]*$|^(?:true|false)$|^(?:\d{1,2}[ -])?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*(?:[ -]\d{1,4})?$/i;

export function getHeadingKind(text: string): HeadingKind | undefined {
  const heading = text.toLowerCase().replace(/[.:]$/, '');
  return HEADING_PATTERNS.find(([, pattern]) => pattern.test(heading))?.[0];
}

/** Whether `text` describes a trip or a time, like "Trip 3", "101", "Morning" or "Wed only". */
export function isTripLabel(text: string): boolean {
  return TRIP_LABEL_PATTERN.test(text.toLowerCase()) || findDaysInLabel(text) !== undefined;
}

/** Returns whether a trip's `label` puts it before or after noon. */
export function getLabelMeridiem(label: string): 'am' | 'pm' | undefined {
  if (/\b(?:pm|afternoon|evening)\b/i.test(label)) {
    return 'pm';
  }
  return /\b(?:am|morning)\b/i.test(label) ? 'am' : undefined;
}

function needsTextPrefix(name: string): boolean {
  // Ignoring the name's own apostrophes makes `unescapeStopName` the exact inverse of escaping.
  const text = name.replace(/^'+/, '');
  return (
    CONVERTED_TEXT_PATTERN.test(text) ||
    parseCellValue(text).kind !== 'text' ||
    getHeadingKind(text) !== undefined
  );
}

/** Prefixes an apostrophe to a name that a spreadsheet or the parser would not read as a name. */
export function escapeStopName(name: string): string {
  return needsTextPrefix(name) ? `'${name}` : name;
}

/** Removes the apostrophe of `escapeStopName`, but not that of a name like "'t Zand". */
export function unescapeStopName(text: string): string {
  return text.startsWith("'") && needsTextPrefix(text) ? text.slice(1) : text;
}
