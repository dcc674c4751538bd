import { z } from 'zod';
import type { ApiSchemas } from '../../api/client';
import { envelopeSchema, type RecordEnvelope } from '../../api/sync';
import { decodeHoliday, decodeRoute, decodeStop } from '../../domain/exportFile/decode';
import { encodeRoute, encodeStop } from '../../domain/exportFile/encode';
import {
  generatorRuleSchema,
  holidaySchema,
  routeSchema,
  scheduleHeaderSchema,
  stopSchema,
} from '../../domain/exportFile/schema';
import type { Route } from '../../domain/model';
import type { Steps } from '../../domain/steps';
import { getRecordKey, type StoredRecord } from '../../store/records';

/** The route or stop version that lost a concurrent edit. `id` is that of the conflict record. */
export interface Conflict {
  id: string;
  loser: StoredRecord;
}

export interface ReceivedRecords {
  /** The latest version of each record by storage key, whether or not it is readable. */
  envelopes: ReadonlyMap<string, RecordEnvelope>;
  records: StoredRecord[];
  conflicts: Conflict[];
  unreadable: RecordEnvelope[];
}

const routeDataSchema = z.object({
  route: routeSchema,
  schedules: z.array(scheduleHeaderSchema),
  generatorRules: z.array(generatorRuleSchema),
});

export function encodeRecord(record: StoredRecord, deviceId: string): ApiSchemas['PushedRecord'] {
  const { id, updatedAt, deleted, syncedUpdatedAt: baseUpdatedAt } = record;
  const envelope = { id, updatedAt, baseUpdatedAt, deleted, deviceId };
  switch (record.kind) {
    case 'route': {
      const data = encodeRoute(record.data);
      return { kind: 'route', ...envelope, data: { ...data, route: { ...data.route, deleted } } };
    }
    case 'stop':
      return { kind: 'stop', ...envelope, data: { ...encodeStop(record.data), deleted } };
    case 'holiday':
      return { kind: 'holiday', ...envelope, data: record.data };
    case 'favorite':
      return { kind: 'favorite', ...envelope, data: {} };
  }
}

/** Edits and the encoders copy a value's fields, so those of a newer release survive an edit here. */
function keepUnknownFields<Value>(value: Value, source: unknown, schema: z.ZodObject): Value {
  const unknownEntries = Object.entries(source as object).filter(([key]) => !(key in schema.shape));
  return { ...Object.fromEntries(unknownEntries), ...value };
}

function decodeRouteData(data: unknown): Route {
  const { route, schedules, generatorRules } = routeDataSchema.parse(data);
  const rulesByScheduleId = new Map(generatorRules.map(rule => [rule.scheduleId, rule]));
  return keepUnknownFields(
    decodeRoute(route, schedules, rulesByScheduleId),
    (data as ApiSchemas['RouteData']).route,
    routeSchema,
  );
}

/** Returns the decoded `data`, with the id that it names. Throws if it is invalid. */
function decodeData({ kind, id, data }: RecordEnvelope): [string, StoredRecord['data']] {
  switch (kind) {
    case 'route': {
      const route = decodeRouteData(data);
      return [route.id, route];
    }
    case 'stop': {
      const stop = keepUnknownFields(decodeStop(stopSchema.parse(data)), data, stopSchema);
      return [stop.id, stop];
    }
    case 'holiday': {
      const holiday = decodeHoliday(holidaySchema.parse(data));
      return [holiday.date, keepUnknownFields(holiday, data, holidaySchema)];
    }
    case 'favorite':
      return [id, {}];
    default:
      throw new Error(`Record ${id} has the unknown kind "${kind}".`);
  }
}

export function getSyncedUpdatedAt(
  version: Pick<StoredRecord, 'deleted' | 'updatedAt'>,
): string | undefined {
  return version.deleted ? undefined : version.updatedAt;
}

/** Returns a clean record. Throws if `envelope` is invalid. */
function decodeRecord(envelope: RecordEnvelope): StoredRecord {
  const { kind, id, updatedAt, deleted } = envelope;
  const [dataId, data] = decodeData(envelope);
  if (dataId !== id || Number.isNaN(Date.parse(updatedAt))) {
    throw new Error(`Record ${id} has the data id ${dataId} and the updatedAt "${updatedAt}".`);
  }
  const syncedUpdatedAt = getSyncedUpdatedAt(envelope);
  return { kind, id, updatedAt, deleted, isDirty: false, syncedUpdatedAt, data } as StoredRecord;
}

export function countRoutes(records: Iterable<{ kind: string }>): number {
  return [...records].filter(({ kind }) => kind === 'route').length;
}

/** Validates the records of consecutive pages, one record a step. Progress counts only routes. */
export function* decodeRecords(pageRecords: readonly RecordEnvelope[]): Steps<ReceivedRecords> {
  const envelopes = new Map(pageRecords.map(envelope => [getRecordKey(envelope), envelope]));
  const received: ReceivedRecords = { envelopes, records: [], conflicts: [], unreadable: [] };
  const routeCount = Math.max(countRoutes(envelopes.values()), 1);
  let decodedRouteCount = 0;
  for (const envelope of envelopes.values()) {
    yield decodedRouteCount / routeCount;
    decodedRouteCount += envelope.kind === 'route' ? 1 : 0;
    try {
      if (envelope.kind === 'conflict') {
        const loser = decodeRecord(envelopeSchema.parse(envelope.data));
        received.conflicts.push({ id: envelope.id, loser });
      } else {
        received.records.push(decodeRecord(envelope));
      }
    } catch {
      received.unreadable.push(envelope);
    }
  }
  return received;
}
