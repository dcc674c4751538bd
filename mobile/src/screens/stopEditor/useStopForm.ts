import { useState } from 'react';
import { parseCoordinate, parseDegrees, type Axis } from '../../domain/coordinateText';
import { findFieldError, toOptionalText, toStoredText } from '../../domain/fields';
import type { Coordinate, Stop } from '../../domain/model';

export type StopFields = Omit<Stop, 'id' | 'updatedAt'>;

type FieldName = 'name' | 'note' | Axis;
type StopTexts = Record<FieldName, string>;

export interface StopFormState {
  texts: StopTexts;
  /** A coordinate has no error until it is edited. */
  errors: Record<FieldName, string | undefined>;
  coordinate: Coordinate | undefined;
  /** The values to save, or `undefined` while any field is invalid. */
  fields: StopFields | undefined;
  hasChanges: boolean;
  updateTexts(changes: Partial<StopTexts>): void;
}

export function toCoordinateTexts({ lat, lng }: Partial<Coordinate>): Record<Axis, string> {
  return { lat: lat?.toFixed(6) ?? '', lng: lng?.toFixed(6) ?? '' };
}

export function useStopForm(initialFields: Partial<StopFields>): StopFormState {
  const [initialTexts] = useState<StopTexts>({
    name: initialFields.name ?? '',
    note: initialFields.note ?? '',
    ...toCoordinateTexts(initialFields),
  });
  const [editedTexts, setEditedTexts] = useState<Partial<StopTexts>>({});
  const texts = { ...initialTexts, ...editedTexts };

  const coordinate = parseCoordinate(texts);
  const nameError = findFieldError('stopName', texts.name);
  const noteError = findFieldError('note', texts.note);
  const findAxisError = (axis: Axis): string | undefined =>
    axis in editedTexts ? parseDegrees(texts[axis], axis).error : undefined;

  return {
    texts,
    errors: {
      name: nameError,
      note: noteError,
      lat: findAxisError('lat'),
      lng: findAxisError('lng'),
    },
    coordinate,
    fields:
      coordinate && !nameError && !noteError
        ? { ...coordinate, name: toStoredText(texts.name), note: toOptionalText(texts.note) }
        : undefined,
    hasChanges: JSON.stringify(texts) !== JSON.stringify(initialTexts),
    updateTexts: changes => setEditedTexts(current => ({ ...current, ...changes })),
  };
}
