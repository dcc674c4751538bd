import fc from 'fast-check';
import { SEEDED } from '../../test/arbitraries';
import { setStopOffset, toggleStopSkipped, toOffsets, toStopOffsets } from './stopOffsets';
import { findDecreasingIndex } from './trips';

test('setStopOffset keeps the gaps between the later stops', () => {
  expect(toOffsets(setStopOffset(toStopOffsets([0, 5, null, 12]), 1, 10))).toEqual([
    0,
    10,
    null,
    17,
  ]);
});

test('skipping the first stop measures from the next one', () => {
  expect(toOffsets(toggleStopSkipped(toStopOffsets([0, 5, 12]), 0))).toEqual([null, 0, 7]);
});

test('serving a skipped stop again restores its offset', () => {
  const skipped = toggleStopSkipped(toStopOffsets([0, 5, 12]), 1);

  expect(toOffsets(toggleStopSkipped(skipped, 1))).toEqual([0, 5, 12]);
});

test('a stop that is served again is never later than the next stop', () => {
  const edited = setStopOffset(toggleStopSkipped(toStopOffsets([0, 10, 12]), 1), 2, 4);

  expect(toOffsets(toggleStopSkipped(edited, 1))).toEqual([0, 4, 4]);
});

test('no sequence of skips makes the offsets decrease', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(4)), stopIndexes => {
      const result = stopIndexes.reduce(toggleStopSkipped, toStopOffsets([null, 0, 7, null, 20]));

      expect(findDecreasingIndex(toOffsets(result))).toBe(-1);
    }),
    SEEDED,
  );
});
