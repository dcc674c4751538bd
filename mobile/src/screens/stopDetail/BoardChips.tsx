import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/Chip/Chip';
import { ChipRow } from '../../components/ChipRow/ChipRow';
import { DatePrompt } from '../../components/DateField/DatePrompt';
import { formatDateWithYear } from '../../domain/dateText';
import type { IsoDate } from '../../domain/model';

export interface BoardChipsProps {
  /** Absent while the board follows the clock. */
  date: IsoDate | undefined;
  today: IsoDate;
  routeNames: readonly string[];
  /** Absent for all routes. */
  routeName: string | undefined;
  onChangeDate(date: IsoDate | undefined): void;
  onChangeRouteName(name: string | undefined): void;
}

/** The board's date, and its route filter. */
export function BoardChips({
  date,
  today,
  routeNames,
  routeName,
  onChangeDate,
  onChangeRouteName,
}: BoardChipsProps): ReactElement {
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const dateLabel = date ? formatDateWithYear(date, today) : 'Today';
  return (
    <>
      <ChipRow>
        <Chip
          label={dateLabel}
          aria-label={`Date, ${dateLabel}`}
          icon={CalendarDays}
          isSelected={date !== undefined}
          onPress={() => setIsPromptOpen(true)}
        />
        {date && <Chip label="Back to today" onPress={() => onChangeDate(undefined)} />}
        {routeNames.length > 1 &&
          [undefined, ...routeNames].map(name => (
            <Chip
              key={name ?? ''}
              label={name ?? 'All'}
              aria-label={name === undefined ? 'Show all routes' : `Show only ${name}`}
              isSelected={name === routeName}
              onPress={() => onChangeRouteName(name)}
            />
          ))}
      </ChipRow>
      {isPromptOpen && (
        <DatePrompt
          value={date ?? today}
          minimumDate={today}
          onChange={onChangeDate}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
