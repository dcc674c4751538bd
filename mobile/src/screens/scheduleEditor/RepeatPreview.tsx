import type { ReactElement } from 'react';
import { Card } from '../../components/Card/Card';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { Text } from '../../components/Text/Text';
import { TimetableGrid } from '../../components/TimetableGrid/TimetableGrid';
import { formatDaysOfWeek } from '../../domain/daysOfWeek';
import { formatCount } from '../../domain/format';
import type { EditorProps } from './useScheduleEditor';

export function RepeatPreview({ editor }: EditorProps): ReactElement | null {
  const { generatorResult: result, stopNames, dayType } = editor;
  if (!result) {
    return null;
  }
  if (result.error) {
    return (
      <>
        <SectionLabel>Preview</SectionLabel>
        <Card>
          <Text color="textSecondary">{`No trips to show. ${result.error.message}`}</Text>
        </Card>
      </>
    );
  }
  return (
    <>
      <SectionLabel>{`Preview · ${formatCount(result.generatedTrips.length, 'trip')}`}</SectionLabel>
      <TimetableGrid
        stopNames={stopNames}
        trips={result.generatedTrips}
        getCaption={trip => formatDaysOfWeek(trip.daysOfWeek, dayType)}
      />
    </>
  );
}
