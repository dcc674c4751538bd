import fc from 'fast-check';
import { createRouteArbitrary, SEEDED } from '../../../test/arbitraries';
import { buildId, TIMESTAMP } from '../../../test/builders';
import { runSteps } from '../../domain/steps';
import { decodeRecords, encodeRecord } from './recordCodec';

test('a route survives encoding, JSON and decoding', () => {
  fc.assert(
    fc.property(createRouteArbitrary(), data => {
      const record = {
        kind: 'route',
        id: data.id,
        updatedAt: TIMESTAMP,
        deleted: false,
        isDirty: true,
        data,
      } as const;

      const envelope = JSON.parse(JSON.stringify(encodeRecord(record, 'phone')));

      expect(runSteps(decodeRecords([envelope])).records[0].data).toEqual(data);
    }),
    SEEDED,
  );
});

test('arbitrary data is unreadable, and never throws', () => {
  const kinds = fc.constantFrom('route', 'stop', 'holiday', 'conflict', 'depot');
  fc.assert(
    fc.property(kinds, fc.jsonValue(), (kind, data) => {
      const envelope = {
        kind,
        id: buildId(1),
        updatedAt: TIMESTAMP,
        deleted: false,
        deviceId: 'x',
        data,
      };

      expect(runSteps(decodeRecords([envelope])).unreadable).toEqual([envelope]);
    }),
    SEEDED,
  );
});
