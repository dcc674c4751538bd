import { useState } from 'react';
import { createExportFileName } from '../../domain/exportFile/fileName';
import { describeOversizedFiles, writeExportFiles } from '../../domain/exportFile/write';
import type { Route } from '../../domain/model';
import type { Network } from '../../domain/network';
import { useServices } from '../../services/ServicesContext';
import { runInSlices } from '../../store/runInSlices';

export type SharingState =
  | { status: 'idle' }
  | { status: 'writing'; progress: number }
  /** The share sheet does not report whether the user sent the files or cancelled. */
  | { status: 'offered'; fileCount: number; sizeWarning: string | undefined }
  | { status: 'failed' };

export interface RouteSharing {
  state: SharingState;
  /** Writes the export of `routes`, and opens the share sheet with it. */
  shareRoutes(network: Network, routes: readonly Route[]): Promise<void>;
}

function getFileTitle(routes: readonly Route[]): string {
  const [route] = routes;
  return route && routes.length === 1 ? route.name : `Timepoint ${routes.length} routes`;
}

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
          name: createExportFileName({
            title: getFileTitle(routes),
            date: now,
            suffix: texts.length > 1 ? `(${index + 1} of ${texts.length})` : undefined,
            extension: 'json',
          }),
          mimeType: 'application/json',
          text,
        })),
      );
      setState({
        status: 'offered',
        fileCount: texts.length,
        sizeWarning: describeOversizedFiles(texts),
      });
    } catch {
      setState({ status: 'failed' });
    }
  }

  return { state, shareRoutes };
}
