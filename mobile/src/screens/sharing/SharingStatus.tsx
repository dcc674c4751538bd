import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import { SHARING_FAILURE } from '../../hooks/sharingFailure';
import type { SharingState } from './useRouteSharing';

export interface SharingStatusProps {
  state: SharingState;
}

/** The progress or the outcome of an export. */
export function SharingStatus({ state }: SharingStatusProps): ReactElement | null {
  switch (state.status) {
    case 'idle':
      return null;
    case 'writing':
      return <ProgressBar aria-label="Preparing the file" progress={state.progress} />;
    case 'failed':
      return <Banner variant="danger" {...SHARING_FAILURE} />;
    case 'offered':
      if (state.sizeWarning) {
        return <Banner variant="warning" title="Too large to import" message={state.sizeWarning} />;
      }
      return state.fileCount > 1 ? (
        <Banner
          title={`Split into ${state.fileCount} files`}
          message="A file holds up to 5 MB. Each one imports on its own."
        />
      ) : null;
  }
}
