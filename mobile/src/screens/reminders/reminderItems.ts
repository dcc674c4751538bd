import { getRowPosition, type RowPosition } from '../../components/ListRow/rowPosition';
import { toIsoDate } from '../../domain/dates';
import { formatRelativeDate } from '../../domain/format';
import type { ReminderEntry } from '../../domain/reminders/reminderList';

export type ReminderItem = { key: string } & (
  | { kind: 'day'; label: string }
  | { kind: 'attention' }
  | { kind: 'reminder'; entry: ReminderEntry; position: RowPosition }
);

function getHeading({ departure }: ReminderEntry, now: Date): ReminderItem {
  if (!departure) {
    return { kind: 'attention', key: 'attention' };
  }
  const date = toIsoDate(new Date(departure.departsAt));
  return { kind: 'day', key: date, label: formatRelativeDate(date, now) };
}

/** Groups the sorted `entries` under the day of their next bus. */
export function listReminderItems(entries: readonly ReminderEntry[], now: Date): ReminderItem[] {
  const groups = new Map<string, { heading: ReminderItem; members: ReminderEntry[] }>();
  for (const entry of entries) {
    const heading = getHeading(entry, now);
    const members = groups.get(heading.key)?.members ?? [];
    groups.set(heading.key, { heading, members: [...members, entry] });
  }
  return [...groups.values()].flatMap(({ heading, members }) => [
    heading,
    ...members.map((entry, index): ReminderItem => ({
      kind: 'reminder',
      key: entry.reminder.id,
      entry,
      position: getRowPosition(index, members.length),
    })),
  ]);
}
