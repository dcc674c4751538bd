import {
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  format,
  getISODay,
  isSameDay,
  set,
  setMonth,
  setYear,
  startOfDay,
  startOfMonth,
} from 'date-fns';
import { useState, type ReactElement } from 'react';
import type { DateTimePickerViewProps } from '../../../src/services/dateTimePicker';
import { NumberSelect } from './NumberSelect';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const YEAR_RADIUS = 10;

export function DatePicker({
  value,
  minimumDate,
  onChange,
}: DateTimePickerViewProps): ReactElement {
  const [month, showMonth] = useState(startOfMonth(value));
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) });

  return (
    <>
      <div className="picker-header">
        <NumberSelect
          label="Month"
          value={month.getMonth()}
          optionCount={12}
          formatOption={monthIndex => format(setMonth(month, monthIndex), 'MMMM')}
          onChange={monthIndex => showMonth(setMonth(month, monthIndex))}
        />
        <NumberSelect
          label="Year"
          value={month.getFullYear()}
          firstOption={month.getFullYear() - YEAR_RADIUS}
          optionCount={2 * YEAR_RADIUS + 1}
          formatOption={String}
          onChange={year => showMonth(setYear(month, year))}
        />
        <button aria-label="Previous month" onClick={() => showMonth(addMonths(month, -1))}>
          ‹
        </button>
        <button aria-label="Next month" onClick={() => showMonth(addMonths(month, 1))}>
          ›
        </button>
      </div>
      <div className="picker-days">
        {WEEKDAY_NAMES.map(name => (
          <span key={name}>{name}</span>
        ))}
        {days.map(day => (
          <button
            key={day.getDate()}
            aria-label={format(day, 'd MMMM yyyy')}
            aria-pressed={isSameDay(day, value)}
            data-date={format(day, 'yyyy-MM-dd')}
            disabled={minimumDate && day < startOfDay(minimumDate)}
            style={{ gridColumn: getISODay(day) }}
            onClick={() =>
              onChange(set(day, { hours: value.getHours(), minutes: value.getMinutes() }))
            }
          >
            {day.getDate()}
          </button>
        ))}
      </div>
    </>
  );
}
