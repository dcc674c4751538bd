import { getRowPosition, type RowPosition } from '../../components/ListRow/rowPosition';
import { getDepartureKey, type Departure } from '../../domain/departures';
import type { IsoDate } from '../../domain/model';
import type { StopBoard } from '../../domain/stopBoard';

export type BoardItem = { key: string } & (
  | { kind: 'day'; date: IsoDate }
  | { kind: 'departure'; departure: Departure; position: RowPosition }
);

/** Flattens the days of `board` into the rows of a virtualised list. */
export function listBoardItems(board: StopBoard): BoardItem[] {
  return board.days.flatMap(({ date, departures }): BoardItem[] => [
    { kind: 'day', key: date, date },
    ...departures.map((departure, index): BoardItem => ({
      kind: 'departure',
      key: getDepartureKey(departure),
      departure,
      position: getRowPosition(index, departures.length),
    })),
  ]);
}
