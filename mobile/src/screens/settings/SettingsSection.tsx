import type { ReactElement, ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';

export interface SettingsSectionProps {
  title: string;
  /** One element per row. */
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListGroup>{children}</ListGroup>
    </>
  );
}
