import { useState } from 'react';
import { createExportFileName } from '../../domain/exportFile/fileName';
import { writeExportFiles } from '../../domain/exportFile/write';
import type { Route } from '../../domain/model';
import type { Network } from '../../domain/network';
import { useServices } from '../../services/ServicesContext';
import { runInSlices } from '../../store/runInSlices';

export type SharingState =
  | { status: 'idle' }
  | { status: 'writing'; progress: number }
  /** The share sheet does not report whether the user sent the files or cancelled. */
  | { status: 'offered'; fileCount: number }
  | { status: 'failed' };

export interface RouteSharing {
  state: SharingState;
  /** Writes the export of `routes`, and opens the share sheet with it. */
  shareRoutes(network: Network, routes: readonly Route[]): Promise<void>;
}

export const SHARING_FAILURE = {
  title: 'The file couldn’t be shared',
  message: 'Your routes are unchanged. Free up some space on this device, then try again.',
};

export function useRouteSharing(): RouteSharing {
  const { clock, files } = useServices();
  const [state, setState] = useState<SharingState>({ status: 'idle' });

  async function shareRoutes(network: Network, routes: readonly Route[]): Promise<void> {
    const reportProgress = (progress: number): void => setState({ status: 'writing', progress });
    const now = clock.getNow();
    reportProgress(0);
    try {
      const texts = await runInSlices(writeExportFiles(network, routes, now), reportProgress);
      reportProgress(1);
      await files.shareFiles(
        texts.map((text, index) => ({
          name: createExportFileName(routes, now, index, texts.length),
          mimeType: 'application/json',
          text,
        })),
      );
      setState({ status: 'offered', fileCount: texts.length });
    } catch {
      setState({ status: 'failed' });
    }
  }

  return { state, shareRoutes };
}
