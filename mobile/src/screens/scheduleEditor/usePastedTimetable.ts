import { useMemo, useState } from 'react';
import type { DayType } from '../../domain/model';
import { toOffsets, type StopOffset } from '../../domain/stopOffsets';
import { fitTimetableToRoute, type TimetableFit } from '../../domain/timetableCsv/fitToRoute';
import type { StopChoices } from '../../domain/timetableCsv/matchStops';
import { useTimetableInput, type TimetableInputState } from '../../hooks/useTimetableInput';

export interface PastedTimetable {
  input: TimetableInputState;
  fit?: TimetableFit;
  chooseStop(nameIndex: number, choice: number | 'ignored'): void;
}

/** The state of the "Paste" mode: the text, and how it fits the route. */
export function usePastedTimetable(
  stopNames: readonly string[],
  dayType: DayType,
  stopOffsets: readonly StopOffset[],
): PastedTimetable {
  const input = useTimetableInput(stopNames);
  const { timetable } = input;
  // The choices last while the timetable has the same names.
  const namesKey = timetable?.stopNames.join('\n');
  const [selection, setSelection] = useState<{ namesKey?: string; choices: StopChoices }>();
  const choices = selection?.namesKey === namesKey ? selection?.choices : undefined;

  const fit = useMemo(() => {
    const target = { stopNames, dayType, offsets: toOffsets(stopOffsets), choices };
    return timetable && fitTimetableToRoute(timetable, target);
  }, [timetable, stopNames, dayType, stopOffsets, choices]);

  return {
    input,
    fit,
    chooseStop: (nameIndex, choice) =>
      setSelection({ namesKey, choices: new Map(choices).set(nameIndex, choice) }),
  };
}
