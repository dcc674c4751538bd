import { buildRoute } from '../../test/builders';
import { openTestStores } from '../../test/dataStores';
import { createFailingStorage } from '../../test/fakes';
import { buildReminder } from '../../test/reminders';
import { openDataStores } from './appStores';

const route = buildRoute({ weekday: ['08:26 08:40', '09:26 09:40'] });
const reminder = buildReminder(route);

test('saves and deletions survive a restart', () => {
  const { reminderStore, restart } = openTestStores();
  const oneOff = buildReminder(route, { tripIndex: 1, repeat: false });

  reminderStore.saveReminder(reminder);
  reminderStore.saveReminder(oneOff);
  reminderStore.deleteReminder(reminder.id);

  expect(restart().reminderStore.getState().reminders).toEqual([oneOff]);
});

test('a repeating reminder replaces the one-offs for its bus', () => {
  const { reminderStore } = openTestStores();
  reminderStore.saveReminder(buildReminder(route, { repeat: false }));
  reminderStore.saveReminder(buildReminder(route, { repeat: false, serviceDate: '2027-01-13' }));
  expect(reminderStore.getState().reminders).toHaveLength(2);

  reminderStore.saveReminder(reminder);

  expect(reminderStore.getState().reminders).toEqual([reminder]);
});

test('a failed write changes nothing', () => {
  const { recordStorage, clock } = openTestStores();
  const { reminderStore } = openDataStores({
    recordStorage: createFailingStorage(recordStorage, 0),
    clock,
  });

  expect(() => reminderStore.saveReminder(reminder)).toThrow('Write 0 failed.');
  expect(reminderStore.getState().reminders).toEqual([]);
});

test.each([
  ['truncated', '{"id":'],
  ['out of range', JSON.stringify({ ...reminder, leadMin: 61 })],
  ['a one-off without a date', JSON.stringify({ ...reminder, repeat: false })],
])('a value that is %s is quarantined', (_, text) => {
  const { entries, restart } = openTestStores();
  entries.set(`reminder/${reminder.id}`, text);

  const { reminderStore, quarantinedCount } = restart();

  expect(reminderStore.getState().reminders).toEqual([]);
  expect(quarantinedCount).toBe(1);
});
