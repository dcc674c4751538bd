import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { Text } from '../../components/Text/Text';
import { TimetableGrid } from '../../components/TimetableGrid/TimetableGrid';
import { formatDaysOfWeek } from '../../domain/daysOfWeek';
import { formatCount } from '../../domain/format';
import { findOffsetsError } from '../../domain/generator';
import type { Trip } from '../../domain/model';
import { duplicateTrip, suggestTrip, upsertTrip } from '../../domain/scheduleEdits';
import { toOffsets } from '../../domain/stopOffsets';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme/tokens';
import { ScheduleMenu } from './ScheduleMenu';
import { TimeSheet } from './TimeSheet';
import { TripMenu } from './TripMenu';
import { TripSheet } from './TripSheet';
import type { EditorProps } from './useScheduleEditor';

/** At the default text size. With less width, the buttons move under the title. */
const MIN_TITLE_WIDTH = 100;

type OpenSheet =
  { kind: 'menu' | 'edit' | 'add'; trip: Trip } | { kind: 'time'; trip: Trip; stopIndex: number };

/** The "List times" mode: the schedule's trips as an editable grid. */
export function TripList({ editor }: EditorProps): ReactElement {
  const { stopNames, dayType, trips, applyEdit } = editor;
  const { fontScale } = useWindowLayout();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [lastEditedTripId, setLastEditedTripId] = useState<string>();
  const offsets = toOffsets(editor.form.stopOffsets);

  function submitTrip(trip: Trip): void {
    setSheet(null);
    setLastEditedTripId(trip.id);
    applyEdit({ trips: upsertTrip(trips, trip) });
  }

  function renderSheet(openSheet: OpenSheet): ReactElement {
    const { trip } = openSheet;
    const tripName = `Trip ${trips.findIndex(({ id }) => id === trip.id) + 1}`;
    const sheetProps = { trip, onClose: () => setSheet(null) };
    const formProps = { ...sheetProps, onSubmit: submitTrip };
    switch (openSheet.kind) {
      case 'add':
        return <TripSheet {...formProps} editor={editor} title="New trip" submitLabel="Add" />;
      case 'edit':
        return <TripSheet {...formProps} editor={editor} title={tripName} submitLabel="Update" />;
      case 'time':
        return (
          <TimeSheet
            {...formProps}
            tripName={tripName}
            stopIndex={openSheet.stopIndex}
            stopName={stopNames[openSheet.stopIndex] ?? ''}
          />
        );
      case 'menu':
        return (
          <TripMenu
            {...sheetProps}
            tripName={tripName}
            onEdit={() => setSheet({ kind: 'edit', trip })}
            onDuplicate={() => setSheet({ kind: 'add', trip: duplicateTrip(trips, trip) })}
            onDelete={() => applyEdit({ trips: trips.filter(({ id }) => id !== trip.id) })}
          />
        );
    }
  }

  const addButton = (
    <Button
      label="Add trip"
      icon={Plus}
      variant="outline"
      size="medium"
      isDisabled={findOffsetsError(offsets) !== undefined}
      onPress={() => setSheet({ kind: 'add', trip: suggestTrip(trips, offsets) })}
    />
  );

  return (
    <>
      {trips.length === 0 ? (
        <Card>
          <EmptyState
            icon={Clock}
            title="No trips yet"
            message="Add a start time, and the minutes below fill in the other stops."
            style={styles.empty}
          >
            {addButton}
          </EmptyState>
        </Card>
      ) : (
        <>
          <View style={styles.toolbar}>
            <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
              <SectionLabel>{formatCount(trips.length, 'trip')}</SectionLabel>
              <Text variant="caption" color="textMuted" style={styles.hint}>
                Tap a time or a trip’s number.
              </Text>
            </View>
            <View style={styles.actions}>
              {addButton}
              <ScheduleMenu editor={editor} />
            </View>
          </View>
          <TimetableGrid
            key={dayType}
            stopNames={stopNames}
            trips={trips}
            highlightedTripId={lastEditedTripId}
            getCaption={trip => formatDaysOfWeek(trip.daysOfWeek, dayType)}
            onPressTrip={trip => setSheet({ kind: 'menu', trip })}
            onPressCell={(trip, stopIndex) => setSheet({ kind: 'time', trip, stopIndex })}
          />
        </>
      )}
      {sheet && renderSheet(sheet)}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: spacing.xs },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  titles: { flexGrow: 1, gap: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hint: { paddingLeft: 6 },
});
