import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { Sheet } from '../../components/Sheet/Sheet';
import type { Departure } from '../../domain/departures';
import { formatDirection, joinDetails } from '../../domain/format';
import { proposeReminder, type ReminderOptions } from '../../domain/reminders/leadTime';
import { findReminder, type Reminder } from '../../domain/reminders/reminder';
import { useAppTasks } from '../../hooks/useAppTasks';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { useReminders, useReminderStatus } from '../../hooks/useReminders';
import { useSettings } from '../../hooks/useSettings';
import { useServices } from '../../services/ServicesContext';
import { ReminderFields } from './ReminderFields';
import { useReminderActions } from './useReminderActions';

export interface ReminderSheetProps {
  departure: Departure;
  /** The reminder to edit. Defaults to the one that `departure` has, if any. */
  reminder?: Reminder;
  /** Lets the user choose another stop of the trip. */
  onChangeStop?(): void;
  onClose(): void;
}

/** Sets, edits or deletes the reminder for one departure. */
export function ReminderSheet({
  departure,
  reminder,
  onChangeStop,
  onClose,
}: ReminderSheetProps): ReactElement {
  const { clock } = useServices();
  const { reminderTask } = useAppTasks();
  const { stops, holidays } = useNetwork();
  const { defaultLeadMin } = useSettings();
  const reminders = useReminders();
  const isDenied = useReminderStatus().permission === 'denied';
  const { saveReminder, deleteReminder } = useReminderActions();
  const now = useNow();
  // Fixed on opening, so that a save does not change the sheet while it slides away.
  const [savedReminder] = useState(() => reminder ?? findReminder(reminders, departure));
  const [isSaving, setIsSaving] = useState(false);
  const [isValid, setIsValid] = useState(true);
  const [options, setOptions] = useState<ReminderOptions>(
    savedReminder ?? { leadMin: defaultLeadMin, repeat: false },
  );
  const proposal = proposeReminder(holidays, departure, options, now);

  async function handleSave(): Promise<void> {
    setIsSaving(true);
    const isPermitted = await reminderTask.requestPermission();
    // The lead time can pass while the system's permission prompt is open.
    const currentProposal = proposeReminder(holidays, departure, options, clock.getNow());
    if (
      isPermitted &&
      currentProposal &&
      (await saveReminder(departure, currentProposal, savedReminder))
    ) {
      onClose();
    } else {
      setIsSaving(false);
    }
  }

  async function handleDelete(deleted: Reminder): Promise<void> {
    if (await deleteReminder(deleted)) {
      onClose();
    }
  }

  const isShortened = isValid && proposal !== undefined && proposal.leadMin < options.leadMin;
  const saveLabel = savedReminder ? 'Save' : 'Set reminder';
  const primaryButton = isDenied ? (
    <Button label="Enable in Settings" onPress={reminderTask.openPermissionSettings} />
  ) : (
    <Button
      label={isShortened ? `Remind me ${proposal.leadMin} min before` : saveLabel}
      isDisabled={!isValid || !proposal}
      isLoading={isSaving}
      onPress={handleSave}
    />
  );
  const { route, trip } = departure;
  return (
    <Sheet
      title={savedReminder ? 'Edit reminder' : 'Remind me'}
      subtitle={joinDetails(route.name, formatDirection(stops, route, trip, departure.stopIndex))}
      footer={
        <ButtonRow>
          {savedReminder && (
            <Button
              label="Delete"
              aria-label="Delete reminder"
              variant="dangerTonal"
              onPress={() => handleDelete(savedReminder)}
            />
          )}
          {primaryButton}
        </ButtonRow>
      }
      onClose={onClose}
    >
      {isDenied && (
        <Banner
          variant="warning"
          icon={BellOff}
          title="Timepoint can’t notify you"
          message="Give it permission first, then save this reminder."
        />
      )}
      <ReminderFields
        departure={departure}
        options={options}
        proposal={proposal}
        now={now}
        showsOutcome={isValid && !isDenied}
        onChange={setOptions}
        onValidityChange={setIsValid}
        onChangeStop={onChangeStop}
      />
    </Sheet>
  );
}
