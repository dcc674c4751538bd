import { formatDaysOfWeek, toggleDayOfWeek } from './daysOfWeek';

test.each([
  [undefined, 'weekday', undefined],
  [[1, 2, 3, 4, 5], 'weekday', undefined],
  [[3], 'weekday', 'Wed only'],
  [[1, 2, 4, 5], 'weekday', 'Not Wed'],
  [[1, 2, 3, 4], 'weekday', 'Mon–Thu'],
  [[1, 5], 'weekday', 'Mon, Fri'],
  [[5, 6], 'weekend', 'Sat only'],
  [[3], 'weekend', 'Never runs'],
  [[1, 2, 3, 4, 5], 'holiday', 'Mon–Fri'],
] as const)('formatDaysOfWeek formats %j on a %s as %s', (days, dayType, expected) => {
  expect(formatDaysOfWeek(days, dayType)).toBe(expected);
});

test('toggleDayOfWeek removes a day from an unrestricted trip', () => {
  expect(toggleDayOfWeek(undefined, 7, 'weekend')).toEqual([6]);
});

test('toggleDayOfWeek drops the restriction when every day is selected', () => {
  expect(toggleDayOfWeek([6], 7, 'weekend')).toBeUndefined();
});

test('toggleDayOfWeek keeps the last day', () => {
  expect(toggleDayOfWeek([6], 6, 'weekend')).toEqual([6]);
});
