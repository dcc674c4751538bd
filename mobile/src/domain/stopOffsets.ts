import type { StopMinutes } from './model';

/** One visit in the editor. A skipped visit keeps its `minutes` for when it is served again. */
export interface StopOffset {
  minutes: number;
  isSkipped: boolean;
}

export function toStopOffsets(offsets: StopMinutes): StopOffset[] {
  let previousMinutes = 0;
  return offsets.map(minutes => {
    previousMinutes = minutes ?? previousMinutes;
    return { minutes: previousMinutes, isSkipped: minutes === null };
  });
}

/** Returns the `minutes` of the first served visit. */
export function getBaseMinutes(stopOffsets: readonly StopOffset[]): number {
  return stopOffsets.find(offset => !offset.isSkipped)?.minutes ?? 0;
}

/** Returns the minutes from the first served visit to each visit. */
export function toOffsets(stopOffsets: readonly StopOffset[]): StopMinutes {
  const baseMinutes = getBaseMinutes(stopOffsets);
  return stopOffsets.map(({ minutes, isSkipped }) => (isSkipped ? null : minutes - baseMinutes));
}

/** Sets one visit to `value` minutes from the first served one. Later visits keep their gaps. */
export function setStopOffset(
  stopOffsets: readonly StopOffset[],
  stopIndex: number,
  value: number,
): StopOffset[] {
  const difference = value - (toOffsets(stopOffsets)[stopIndex] ?? value);
  return stopOffsets.map((offset, index) =>
    index < stopIndex ? offset : { ...offset, minutes: offset.minutes + difference },
  );
}

/** Skips a visit, or serves it again at a time between those of its served neighbours. */
export function toggleStopSkipped(
  stopOffsets: readonly StopOffset[],
  stopIndex: number,
): StopOffset[] {
  const isServed = (offset: StopOffset): boolean => !offset.isSkipped;
  const min = stopOffsets.slice(0, stopIndex).filter(isServed).at(-1)?.minutes ?? -Infinity;
  const max = stopOffsets.slice(stopIndex + 1).find(isServed)?.minutes ?? Infinity;
  return stopOffsets.map((offset, index) =>
    index === stopIndex
      ? { minutes: Math.min(Math.max(offset.minutes, min), max), isSkipped: !offset.isSkipped }
      : offset,
  );
}
