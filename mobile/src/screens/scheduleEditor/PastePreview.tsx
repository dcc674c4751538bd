import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { TimetablePreview } from '../../components/TimetablePreview/TimetablePreview';
import { StopMatchList } from './StopMatchList';
import type { EditorProps } from './useScheduleEditor';

export function PastePreview({ editor }: EditorProps): ReactElement | null {
  const { stopNames, dayType } = editor;
  const { input, fit, chooseStop } = editor.paste;
  if (!fit || !input.timetable) {
    return null;
  }
  return (
    <TimetablePreview
      input={input}
      dayType={dayType}
      problems={fit.problems}
      result={fit.trips && { stopNames, trips: fit.trips }}
    >
      {fit.usesOffsets && (
        <Banner title="One time for each trip" message="The minutes below give the other stops." />
      )}
      {fit.matches.length > 0 && (
        <StopMatchList
          names={input.timetable.stopNames}
          matches={fit.matches}
          routeStopNames={stopNames}
          onChoose={chooseStop}
        />
      )}
    </TimetablePreview>
  );
}
