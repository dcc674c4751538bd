import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';

export interface ImportProgressProps {
  progress: number;
}

export function ImportProgress({ progress }: ImportProgressProps): ReactElement {
  return (
    <EmptyState
      icon={FileSearch}
      title="Checking the routes"
      message="Nothing changes until you have seen what is inside."
    >
      <ProgressBar aria-label="Checking the routes" progress={progress} />
    </EmptyState>
  );
}
