import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import type { PreviewControls } from '../controls';
import { sortByFireTime, useNotifications, type StoredNotification } from '../standIns/notifier';
import { Section, SwitchCheckbox, SwitchSelect } from './fields';

function NotificationText({ notification }: { notification: StoredNotification }): ReactElement {
  return (
    <p>
      <small>{format(notification.fireAtMs, 'EEE d MMM HH:mm')}</small>
      <b>{notification.title}</b>
      {notification.body}
    </p>
  );
}

export function NotificationsSection({ controls }: { controls: PreviewControls }): ReactElement {
  const { pending, delivered } = useNotifications();
  return (
    <Section title="notifications">
      <SwitchSelect
        name="notificationPermission"
        label="Permission"
        options={[
          { value: 'undetermined', label: 'Not asked' },
          { value: 'granted', label: 'Allowed' },
          { value: 'denied', label: 'Denied' },
        ]}
      />
      <SwitchSelect
        name="notificationPromptAnswer"
        label="Answer when asked"
        options={[
          { value: 'granted', label: 'Allow' },
          { value: 'denied', label: 'Deny' },
        ]}
      />
      <SwitchCheckbox name="failsNotificationScheduling" label="Fail scheduling" />
      {delivered.map(notification => (
        <div key={notification.id} className="notification">
          <NotificationText notification={notification} />
          <div className="buttons">
            <button onClick={() => controls.pressNotification(notification.id)}>Tap</button>
            <button onClick={() => controls.launchFromNotification(notification.id)}>
              Tap with app closed
            </button>
          </div>
        </div>
      ))}
      <details>
        <summary>{pending.length} pending</summary>
        {sortByFireTime(pending).map(notification => (
          <div key={notification.id} className="notification">
            <NotificationText notification={notification} />
          </div>
        ))}
      </details>
    </Section>
  );
}
