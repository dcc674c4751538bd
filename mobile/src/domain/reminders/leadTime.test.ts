import { buildRoute } from '../../../test/builders';
import { buildDeparture } from '../../../test/reminders';
import { proposeReminder } from './leadTime';

const departure = buildDeparture(buildRoute({ weekday: ['08:12 08:30'] }));

function proposeAtTime(time: string, repeat: boolean) {
  const now = new Date(`2027-01-12T${time}`);
  return proposeReminder(new Map(), departure, { leadMin: 10, repeat }, now);
}

test.each([
  ['08:01:59', 10],
  ['08:02:00', 9],
  ['08:06:30', 5],
  ['08:10:59', 1],
  ['08:11:00', undefined],
  ['08:20:00', undefined],
])('at %s, a one-off of 10 minutes before 08:12 gets a lead of %s', (time, expected) => {
  expect(proposeAtTime(time, false)?.leadMin).toBe(expected);
});

test('a repeating reminder whose lead time has passed keeps it, from the next run', () => {
  expect(proposeAtTime('08:06', true)).toMatchObject({
    leadMin: 10,
    firstDeparture: { serviceDate: '2027-01-13' },
  });
});
