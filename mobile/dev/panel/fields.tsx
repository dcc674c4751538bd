import type { ReactElement, ReactNode } from 'react';
import { setSwitches, useSwitches, type Switches } from '../switches';

type BooleanSwitchName = {
  [Name in keyof Switches]: Switches[Name] extends boolean ? Name : never;
}[keyof Switches];

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      <div className="card">{children}</div>
    </section>
  );
}

export function SwitchCheckbox({
  name,
  label,
}: {
  name: BooleanSwitchName;
  label: string;
}): ReactElement {
  const isChecked = useSwitches(switches => switches[name]);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => setSwitches({ [name]: event.target.checked })}
      />
    </label>
  );
}

interface SwitchSelectProps<Name extends keyof Switches> {
  name: Name;
  label: string;
  options: readonly { value: Switches[Name]; label: string }[];
}

export function SwitchSelect<Name extends keyof Switches>({
  name,
  label,
  options,
}: SwitchSelectProps<Name>): ReactElement {
  const value = useSwitches(switches => switches[name]);
  return (
    <label>
      {label}
      <select
        value={String(value)}
        onChange={event => setSwitches({ [name]: options[event.target.selectedIndex]?.value })}
      >
        {options.map(option => (
          <option key={option.label} value={String(option.value)}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}
