import { memo, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDaysOfWeek } from '../../domain/daysOfWeek';
import { formatCount, formatNameList } from '../../domain/format';
import type { DayType, Trip } from '../../domain/model';
import type { Orientation, TimetableProblem } from '../../domain/timetableCsv/timetable';
import type { TimetableInputState } from '../../hooks/useTimetableInput';
import { Card } from '../Card/Card';
import { SectionLabel } from '../SectionLabel/SectionLabel';
import { SegmentedControl, type Segment } from '../SegmentedControl/SegmentedControl';
import { Text } from '../Text/Text';
import { TimetableGrid } from '../TimetableGrid/TimetableGrid';
import { CellSheet, type EditedCell } from './CellSheet';
import { ProblemList } from './ProblemList';

const ORIENTATION_SEGMENTS: readonly Segment<Orientation>[] = [
  { value: 'stopsInRows', label: 'Rows' },
  { value: 'stopsInColumns', label: 'Columns' },
];

/** Typing in the paste field renders the preview again, but not its cells. */
const MemoizedGrid = memo(TimetableGrid);

export interface TimetablePreviewProps {
  input: TimetableInputState;
  dayType: DayType;
  problems: readonly TimetableProblem[];
  /** The finished trips on their route. Without it, the grid shows the sheet as it was read. */
  result?: { stopNames: readonly string[]; trips: readonly Trip[] };
  /** Shown between the problems and the grid. */
  children?: ReactNode;
}

/** How a pasted timetable was read, with each bad cell marked and correctable. */
export function TimetablePreview({
  input: { timetable, orientation, setOrientation, editCell },
  dayType,
  problems,
  result,
  children,
}: TimetablePreviewProps): ReactElement | null {
  const [editedCell, setEditedCell] = useState<EditedCell>();
  const sheet = useMemo(
    () => ({
      stopNames: Array.from(
        { length: timetable?.stopCount ?? 0 },
        (_, index) => timetable?.stopNames[index] || `Stop ${index + 1}`,
      ),
      trips: timetable?.trips.map((trip, index) => ({ ...trip, id: String(index) })) ?? [],
    }),
    [timetable],
  );
  const problemsByPosition = useMemo(
    () => new Map(problems.map(problem => [`${problem.tripIndex} ${problem.stopIndex}`, problem])),
    [problems],
  );
  const getCaption = useCallback(
    (trip: Trip) => formatDaysOfWeek(trip.daysOfWeek, dayType),
    [dayType],
  );
  const getInvalidText = useCallback(
    (tripIndex: number, stopIndex: number) =>
      problemsByPosition.get(`${tripIndex} ${stopIndex}`)?.cell?.text,
    [problemsByPosition],
  );
  // Any cell can be the cause of a problem: a time that is too late makes the next one run backwards.
  const selectCell = useCallback(
    (trip: Trip, stopIndex: number) => {
      const cell = timetable?.trips[Number(trip.id)]?.getCell(stopIndex);
      const message = problemsByPosition.get(`${trip.id} ${stopIndex}`)?.message;
      setEditedCell(cell && { cell, message, stopIndex });
    },
    [timetable, problemsByPosition],
  );
  if (!timetable) {
    return null;
  }

  const { stopNames, trips } = result ?? sheet;
  const shownOrientation = orientation ?? timetable.orientation;
  const ignoredRows = timetable.ignoredRowNumbers.map(String);
  return (
    <>
      <ProblemList problems={problems} onSelect={setEditedCell} />
      {children}
      {trips.length > 0 && (
        <>
          <SectionLabel>{`Preview · ${formatCount(trips.length, 'trip')}`}</SectionLabel>
          <MemoizedGrid
            stopNames={stopNames}
            trips={trips}
            getCaption={getCaption}
            getInvalidText={getInvalidText}
            onPressCell={problems.length > 0 ? selectCell : undefined}
          />
        </>
      )}
      {ignoredRows.length > 0 && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {ignoredRows.length === 1
            ? `Row ${ignoredRows.join()} was left out as a title or note.`
            : `Rows ${formatNameList(ignoredRows, 8)} were left out as titles or notes.`}
        </Text>
      )}
      {shownOrientation && (
        <Card>
          <Text aria-hidden variant="meta" color="textSecondary">
            your sheet has its stops in
          </Text>
          <SegmentedControl
            aria-label="Your sheet has its stops in"
            segments={ORIENTATION_SEGMENTS}
            value={shownOrientation}
            onChange={setOrientation}
          />
        </Card>
      )}
      {editedCell && (
        <CellSheet
          editedCell={editedCell}
          subtitle={timetable.stopNames[editedCell.stopIndex ?? -1]}
          onSubmit={text => {
            setEditedCell(undefined);
            editCell(editedCell.cell.name, text);
          }}
          onClose={() => setEditedCell(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 6 },
});
