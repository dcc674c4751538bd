import type { ReactElement } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { DAY_TYPE_LABELS } from '../../domain/format';
import { DAY_TYPES, type DayType } from '../../domain/model';

const SEGMENTS = DAY_TYPES.map(value => ({ value, label: DAY_TYPE_LABELS[value] }));

interface DayTypeControlProps {
  value: DayType;
  onChange(dayType: DayType): void;
}

export function DayTypeControl(props: DayTypeControlProps): ReactElement {
  return <SegmentedControl aria-label="Day type" segments={SEGMENTS} {...props} />;
}
