import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { DateField } from '../../components/DateField/DateField';
import { FieldError } from '../../components/FieldError/FieldError';
import { FieldRow } from '../../components/FieldRow/FieldRow';
import { Sheet } from '../../components/Sheet/Sheet';
import { countRangeDays } from '../../domain/dates';
import { formatDateRange } from '../../domain/dateText';
import { formatCount, joinDetails } from '../../domain/format';
import type { DateRange, IsoDate, Route } from '../../domain/model';
import {
  findJoinedRange,
  findServiceRangeError,
  isSameRange,
  listServiceRanges,
  setRangeStart,
  suggestServiceRange,
} from '../../domain/serviceRanges';
import { useSaveServiceRanges } from '../../hooks/useSaveServiceRanges';

/** Fits a date with its year, such as "Fri 24 Mar 2028". */
const MIN_FIELD_WIDTH = 160;

export interface PeriodSheetProps {
  route: Route;
  /** Absent for a new period. */
  editedRange?: DateRange;
  today: IsoDate;
  onClose(): void;
}

export function PeriodSheet({
  route,
  editedRange,
  today,
  onClose,
}: PeriodSheetProps): ReactElement {
  const saveServiceRanges = useSaveServiceRanges();
  const otherRanges = listServiceRanges(route).filter(item => !isSameRange(item, editedRange));
  const [range, setRange] = useState(() => editedRange ?? suggestServiceRange(otherRanges, today));
  const error = findServiceRangeError(range, otherRanges);
  const joinedRange = error ? undefined : findJoinedRange(range, otherRanges);

  return (
    <Sheet
      title={editedRange ? 'Edit period' : 'Add period'}
      subtitle={joinDetails(!error && formatCount(countRangeDays(range), 'day'), route.name)}
      onClose={onClose}
      footer={
        <Button
          label="Save"
          isDisabled={Boolean(error)}
          onPress={() => saveServiceRanges([route.id], [...otherRanges, range], onClose)}
        />
      }
    >
      <FieldRow minFieldWidth={MIN_FIELD_WIDTH}>
        <DateField
          label="First day"
          value={range.startDate}
          onChange={date => setRange(setRangeStart(range, date))}
        />
        <DateField
          label="Last day"
          value={range.endDate}
          minimumDate={range.startDate}
          isInvalid={Boolean(error)}
          onChange={endDate => setRange({ ...range, endDate })}
        />
      </FieldRow>
      {error && <FieldError message={error} />}
      {joinedRange && (
        <Banner
          title="This joins another period"
          message={`Together they run ${formatDateRange(joinedRange, today)}.`}
        />
      )}
      {!route.serviceRanges && (
        <Banner
          title="No service on other dates"
          message="The route will run only in the periods that you add."
        />
      )}
    </Sheet>
  );
}
