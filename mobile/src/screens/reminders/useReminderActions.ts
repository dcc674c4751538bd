import type { Departure } from '../../domain/departures';
import { getFireInstant, type ReminderProposal } from '../../domain/reminders/leadTime';
import { createReminder, type Reminder } from '../../domain/reminders/reminder';
import { formatDayAndTime } from '../../domain/reminders/reminderText';
import { useAppStores } from '../../hooks/useAppStores';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useSettings } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';

export interface ReminderActions {
  /** Saves a reminder for `departure`, replacing `replaced` if that is set. */
  saveReminder(
    departure: Departure,
    proposal: ReminderProposal,
    replaced: Reminder | undefined,
  ): Promise<boolean>;
  /** Deletes `reminder`, and offers Undo. */
  deleteReminder(reminder: Reminder): Promise<boolean>;
}

/** Each action tells the user its result, and resolves to whether it succeeded. */
export function useReminderActions(): ReminderActions {
  const { reminderStore } = useAppStores();
  const { clock } = useServices();
  const { use24h } = useSettings();
  const runSaveAction = useSaveAction();
  const toast = useToast();

  return {
    saveReminder: (departure, proposal, replaced) =>
      runSaveAction(
        () => reminderStore.saveReminder(createReminder(departure, proposal, replaced?.id)),
        () => {
          const fireAt = getFireInstant(proposal.firstDeparture, proposal.leadMin);
          const time = formatDayAndTime(fireAt, clock.getNow(), use24h);
          toast.show({ message: `Reminder set for ${time}` });
        },
      ),

    deleteReminder(reminder) {
      const restoreReminder = (): Promise<boolean> =>
        runSaveAction(() => reminderStore.saveReminder(reminder));
      return runSaveAction(
        () => reminderStore.deleteReminder(reminder.id),
        () =>
          toast.show({
            message: 'Reminder deleted',
            action: { label: 'Undo', onPress: restoreReminder },
          }),
      );
    },
  };
}
