import { findFieldError, roundDegrees } from './fields';
import type { Coordinate } from './model';

export type Axis = 'lat' | 'lng';

export type DegreesResult = { degrees: number; error?: undefined } | { error: string };

const AXES = {
  lat: { label: 'latitude', example: '48.8584', positiveLetter: 'N', negativeLetter: 'S' },
  lng: { label: 'longitude', example: '2.2945', positiveLetter: 'E', negativeLetter: 'W' },
} as const;

const DEGREES_PATTERN = /^([+-]?)\s*(\d+(?:[.,]\d*)?|[.,]\d+)\s*°?\s*([A-Z]?)$/;
const NUMBER_SOURCE = String.raw`[+-]?\d+(?:[.,]\d+)?\s*°?\s*`;
/** A comma alone separates a pair only when both numbers have a decimal point. */
const PAIR_PATTERNS = [
  new RegExp(String.raw`^(${NUMBER_SOURCE}[NS]?)(?:\s*[;/]\s*|\s*,?\s+)(${NUMBER_SOURCE}[EW]?)$`),
  /^([+-]?\d+\.\d+),([+-]?\d+\.\d+)$/,
];

function normalizeCoordinateText(text: string): string {
  return text.replace(/[−–—]/g, '-').replace(/[()]/g, '').trim().toUpperCase();
}

/** Parses decimal degrees with a decimal point or comma, and a sign or a compass letter. */
export function parseDegrees(text: string, axis: Axis): DegreesResult {
  const { label, example, positiveLetter, negativeLetter } = AXES[axis];
  const normalized = normalizeCoordinateText(text);
  if (normalized === '') {
    return { error: `Enter a ${label}.` };
  }
  const [, sign, digits, letter] = DEGREES_PATTERN.exec(normalized) ?? [];
  const isLetterValid =
    !letter || (!sign && (letter === positiveLetter || letter === negativeLetter));
  if (!digits || !isLetterValid) {
    return { error: `Enter the ${label} as a number, such as ${example}.` };
  }
  const magnitude = Number(digits.replace(',', '.'));
  const degrees = sign === '-' || letter === negativeLetter ? -magnitude : magnitude;
  const error = findFieldError(axis, degrees);
  return error ? { error } : { degrees: roundDegrees(degrees) };
}

/** Splits a pasted "latitude, longitude" pair, without checking the ranges. */
export function splitCoordinatePair(text: string): Record<Axis, string> | undefined {
  const normalized = normalizeCoordinateText(text);
  const [, lat, lng] = PAIR_PATTERNS.map(pattern => pattern.exec(normalized)).find(Boolean) ?? [];
  return lat && lng ? { lat: lat.trim(), lng: lng.trim() } : undefined;
}

export function parseCoordinate(text: Record<Axis, string>): Coordinate | undefined {
  const lat = parseDegrees(text.lat, 'lat');
  const lng = parseDegrees(text.lng, 'lng');
  return lat.error === undefined && lng.error === undefined
    ? { lat: lat.degrees, lng: lng.degrees }
    : undefined;
}

export function roundCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}
