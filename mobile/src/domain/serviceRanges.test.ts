import fc from 'fast-check';
import { SEEDED } from '../../test/arbitraries';
import { buildNetwork, buildRoute } from '../../test/builders';
import { countDaysBetween, listDates, shiftDate } from './dates';
import {
  describeServiceRanges,
  findJoinedRange,
  findServiceRangeError,
  hasOtherServiceRanges,
  mergeRanges,
  planServiceRanges,
  setRangeStart,
  setServiceRanges,
  suggestServiceRange,
} from './serviceRanges';

const buildRange = (startDate, endDate = startDate) => ({ startDate, endDate });
const FIRST_TERM = buildRange('2027-01-04', '2027-02-12');
const SECOND_TERM = buildRange('2027-02-22', '2027-03-26');
const THIRD_TERM = buildRange('2027-12-06', '2028-01-14');

test('mergeRanges keeps exactly the same dates, in ranges with a gap between them', () => {
  const rangeArbitrary = fc
    .tuple(fc.nat(40), fc.nat(8))
    .map(([offset, length]) => [offset, offset + length].map(days => shiftDate('2027-12-10', days)))
    .map(([startDate, endDate]) => buildRange(startDate, endDate));

  const property = fc.property(fc.array(rangeArbitrary, { maxLength: 6 }), ranges => {
    const merged = mergeRanges(ranges);

    expect(merged.flatMap(listDates)).toEqual([...new Set(ranges.flatMap(listDates))].sort());
    merged.slice(1).forEach((range, index) => {
      expect(countDaysBetween(merged[index].endDate, range.startDate)).toBeGreaterThan(1);
    });
  });
  fc.assert(property, SEEDED);
});

test('a route without ranges runs on every date', () => {
  const route = buildRoute({ serviceRanges: [FIRST_TERM] });

  expect(setServiceRanges(route, []).serviceRanges).toBeUndefined();
});

test('findServiceRangeError rejects a range that ends before it starts', () => {
  expect(findServiceRangeError(buildRange('2027-02-02', '2027-02-01'), [])).toBe(
    'The last day can’t be before the first.',
  );
});

describe('with as many ranges as an export file accepts', () => {
  const ranges = Array.from({ length: 366 }, (_, index) =>
    buildRange(shiftDate('2027-01-01', 2 * index)),
  );

  test('findServiceRangeError rejects another range', () => {
    expect(findServiceRangeError(buildRange('2030-01-01'), ranges)).toMatch(/too many periods/);
  });

  test('findServiceRangeError accepts a range that joins two others', () => {
    expect(findServiceRangeError(buildRange('2027-01-02'), ranges)).toBeUndefined();
  });
});

test('findJoinedRange returns the union for a range that touches others', () => {
  const range = buildRange('2027-02-13', '2027-02-21');

  expect(findJoinedRange(range, [FIRST_TERM, SECOND_TERM])).toEqual(
    buildRange('2027-01-04', '2027-03-26'),
  );
});

test('findJoinedRange returns undefined for a range that touches no other', () => {
  expect(findJoinedRange(buildRange('2027-02-15'), [FIRST_TERM, SECOND_TERM])).toBeUndefined();
});

test('suggestServiceRange starts a week after the last range', () => {
  expect(suggestServiceRange([FIRST_TERM], '2027-01-12').startDate).toBe('2027-02-20');
});

test('setRangeStart keeps the end for a start before it', () => {
  expect(setRangeStart(FIRST_TERM, '2027-02-01').endDate).toBe('2027-02-12');
});

test('setRangeStart moves the whole range for a start after its end', () => {
  expect(setRangeStart(FIRST_TERM, '2027-03-01').endDate).toBe('2027-04-09');
});

test('hasOtherServiceRanges is true only for a target with different dates', () => {
  const source = buildRoute({ serviceRanges: [FIRST_TERM, SECOND_TERM] });
  const targets = [undefined, [SECOND_TERM, FIRST_TERM], [FIRST_TERM]].map(serviceRanges =>
    buildRoute({ serviceRanges }),
  );

  expect(targets.map(target => hasOtherServiceRanges(target, source))).toEqual([
    false,
    false,
    true,
  ]);
});

test('planServiceRanges skips a deleted route', () => {
  const route = buildRoute();

  const changes = planServiceRanges(
    buildNetwork({ routes: [route] }),
    ['deleted', route.id],
    [FIRST_TERM],
  );

  expect(changes).toEqual([
    { kind: 'route', id: route.id, value: { ...route, serviceRanges: [FIRST_TERM] } },
  ]);
});

test.each([
  ['2027-01-12', 'Runs 4 Jan – 12 Feb and 2 more'],
  ['2027-02-13', 'Runs 22 Feb – 26 Mar and 6 Dec 2027 – 14 Jan 2028'],
  ['2028-01-14', 'Runs 6 Dec 2027 – 14 Jan 2028'],
  ['2028-01-15', 'Ended 14 Jan'],
])('describeServiceRanges on %s is "%s"', (today, expectedText) => {
  const route = buildRoute({ serviceRanges: [THIRD_TERM, FIRST_TERM, SECOND_TERM] });

  expect(describeServiceRanges(route, today).replace(/\s/g, ' ')).toBe(expectedText);
});
