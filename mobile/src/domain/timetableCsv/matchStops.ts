import { normalizeText } from '../text';

/** An index into the route's visits, `ignored` by the user's choice, or `unmatched`. */
export type StopMatch = number | 'ignored' | 'unmatched';

/** The user's choices, by the index of the name in the timetable. */
export type StopChoices = ReadonlyMap<number, number | 'ignored'>;

/** Returns a key that ignores case, accents, spaces, full stops and apostrophes. */
export function getStopNameKey(name: string): string {
  return normalizeText(name).replace(/[ .'’]/g, '') || name;
}

/** Matches each of `names` to the earliest visit of that name after the previous match. */
export function matchStops(
  names: readonly string[],
  routeStopNames: readonly string[],
  choices: StopChoices = new Map(),
): StopMatch[] {
  const chosenIndexes = new Set(choices.values());
  const routeKeys = routeStopNames.map((name, index) =>
    chosenIndexes.has(index) ? undefined : getStopNameKey(name),
  );
  let nextIndex = 0;
  return names.map((name, nameIndex) => {
    const choice = choices.get(nameIndex);
    if (choice !== undefined) {
      return choice;
    }
    const index = routeKeys.indexOf(getStopNameKey(name), nextIndex);
    nextIndex = Math.max(nextIndex, index + 1);
    return index === -1 ? 'unmatched' : index;
  });
}
