import type { ReactElement } from 'react';

interface NumberSelectProps {
  label: string;
  value: number;
  firstOption?: number;
  optionCount: number;
  formatOption(option: number): string;
  onChange(option: number): void;
}

export function NumberSelect({
  label,
  value,
  firstOption = 0,
  optionCount,
  formatOption,
  onChange,
}: NumberSelectProps): ReactElement {
  const options = Array.from({ length: optionCount }, (_, index) => firstOption + index);
  return (
    <select
      aria-label={label}
      value={value}
      onChange={event => onChange(Number(event.target.value))}
    >
      {options.map(option => (
        <option key={option} value={option}>
          {formatOption(option)}
        </option>
      ))}
    </select>
  );
}
