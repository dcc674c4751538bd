import type { Writes } from './journal';

const QUARANTINE_PREFIX = 'quarantine/';

/** Returns the write that copies an unreadable value to a quarantine key. */
export function createQuarantineWrite(
  key: string,
  text: string,
  timestamp: string,
): [string, string] {
  return [`${QUARANTINE_PREFIX}${timestamp}/${key}`, text];
}

/** Returns the writes that move each stored text of `textByKey` to a quarantine key. */
export function planQuarantine(textByKey: ReadonlyMap<string, string>, now: Date): Writes {
  return new Map(
    [...textByKey].flatMap(([key, text]): [string, string | null][] => [
      createQuarantineWrite(key, text, now.toISOString()),
      [key, null],
    ]),
  );
}
