import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { useAppTasks } from '../../hooks/useAppTasks';
import { useReminders, useReminderStatus } from '../../hooks/useReminders';

/** Says why saved reminders would not arrive: a missing permission, or a failed notification. */
export function ReminderProblemBanner(): ReactElement | null {
  const { reminderTask } = useAppTasks();
  const { permission, hasFailure } = useReminderStatus();
  const hasReminders = useReminders().length > 0;

  if (!hasReminders || permission === undefined) {
    return null;
  }
  if (permission !== 'granted') {
    return (
      <Banner
        variant="warning"
        icon={BellOff}
        title="Your reminders can’t arrive"
        message="Timepoint needs permission to notify you on time."
        action={
          permission === 'denied'
            ? { label: 'Enable in Settings', onPress: reminderTask.openPermissionSettings }
            : { label: 'Allow notifications', onPress: reminderTask.requestPermission }
        }
      />
    );
  }
  return hasFailure ? (
    <Banner
      variant="warning"
      title="A reminder couldn’t be scheduled"
      message="It is saved, but this phone may not notify you."
      action={{ label: 'Try again', onPress: reminderTask.recreateNotifications }}
    />
  ) : null;
}
