import { z } from 'zod';
import { formatInteger } from './format';
import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH, MAX_ROUTE_NAME_LENGTH } from './limits';

// Hermes cannot run the parsers that zod would compile with `new Function`.
z.config({ jitless: true });

const MISSING_NAME_MESSAGE = 'Enter a name.';
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Control}\p{Default_Ignorable_Code_Point}]/u;

function createTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string()
    .normalize()
    .trim()
    .max(maxLength, `${label} can have up to ${formatInteger(maxLength)} characters.`);
}

function createDegreesSchema(label: string, maximum: number): z.ZodNumber {
  const message = `${label} must be between −${maximum} and ${maximum}.`;
  return z.number().min(-maximum, message).max(maximum, message).overwrite(roundDegrees);
}

/** Rounds to the 6 decimals that a coordinate keeps. */
export function roundDegrees(degrees: number): number {
  // Adding 0 turns -0 into 0.
  return Number(degrees.toFixed(6)) + 0;
}

/** The rules of each field that a user types, for forms and files alike. */
export const FIELD_SCHEMAS = {
  routeName: createTextSchema('A route name', MAX_ROUTE_NAME_LENGTH).min(1, MISSING_NAME_MESSAGE),
  direction: createTextSchema('A direction', MAX_LABEL_LENGTH),
  description: createTextSchema('A description', MAX_NOTE_LENGTH),
  stopName: createTextSchema('A stop name', MAX_LABEL_LENGTH).min(1, MISSING_NAME_MESSAGE),
  note: createTextSchema('A note', MAX_NOTE_LENGTH),
  holidayLabel: createTextSchema('A label', MAX_LABEL_LENGTH),
  lat: createDegreesSchema('Latitude', 90),
  lng: createDegreesSchema('Longitude', 180),
};

export type FieldName = keyof typeof FIELD_SCHEMAS;

/** Stricter than `FIELD_SCHEMAS`, under which existing files and sync records must stay valid. */
const FORM_SCHEMAS = {
  ...FIELD_SCHEMAS,
  routeName: FIELD_SCHEMAS.routeName.regex(VISIBLE_CHARACTER_PATTERN, MISSING_NAME_MESSAGE),
  stopName: FIELD_SCHEMAS.stopName.regex(VISIBLE_CHARACTER_PATTERN, MISSING_NAME_MESSAGE),
};

/** Returns the message to show beside the field, or `undefined` for a valid `value`. */
export function findFieldError(field: FieldName, value: string | number): string | undefined {
  return FORM_SCHEMAS[field].safeParse(value).error?.issues[0]?.message;
}

/** Returns `text` as an import or a pull reads it, so that a round trip does not change it. */
export function toStoredText(text: string): string {
  return text.normalize().trim();
}

/** Returns the stored text of an optional field, or `undefined` when it is blank. */
export function toOptionalText(text: string | null | undefined): string | undefined {
  return toStoredText(text ?? '') || undefined;
}

/** Cuts `text` to `maxLength` code points, the unit of `FIELD_SCHEMAS`, and trims its end. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('').trimEnd();
}
