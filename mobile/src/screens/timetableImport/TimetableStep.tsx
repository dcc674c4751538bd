import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { TimetableInput } from '../../components/TimetableInput/TimetableInput';
import { TimetablePreview } from '../../components/TimetablePreview/TimetablePreview';
import { RouteDetailsCard } from '../routeEditor/RouteDetailsCard';
import { DayTypeControl } from '../scheduleEditor/DayTypeControl';
import type { ImportedRoute } from './useImportedRoute';

interface TimetableStepProps {
  draft: ImportedRoute;
  onContinue(): void;
}

/** The first step: the timetable, and the route's name. */
export function TimetableStep({ draft, onContinue }: TimetableStepProps): ReactElement {
  const { input, dayType } = draft;
  const scrollRef = useRef<ScrollView>(null);
  const [showsErrors, setShowsErrors] = useState(false);

  function submitStep(): void {
    Keyboard.dismiss();
    setShowsErrors(true);
    if (draft.areDetailsValid) {
      onContinue();
    } else {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="New route" subtitle="1 of 2 · timetable" leading="close" />}
      scrollRef={scrollRef}
      footer={
        <Button
          label="Next: position stops"
          isDisabled={!draft.isTimetableValid}
          isLoading={input.isParsing}
          onPress={submitStep}
        />
      }
    >
      <Card>
        <DayTypeControl value={dayType} onChange={draft.setDayType} />
        <TimetableInput input={input} onPickFile={draft.pickFile} />
      </Card>
      <TimetablePreview input={input} dayType={dayType} problems={draft.problems} />
      <SectionLabel>Route</SectionLabel>
      <RouteDetailsCard
        details={draft.details}
        showsErrors={showsErrors}
        onChange={draft.updateDetails}
      />
    </Screen>
  );
}
