import { toIsoDate } from '../domain/dates';
import { createExportFileName } from '../domain/exportFile/fileName';
import { InputError } from '../domain/InputError';
import type { DayType, Route, Trip } from '../domain/model';
import { getStopName, type Network } from '../domain/network';
import type { PrintOptions } from '../domain/print/page';
import { buildRouteTimetable } from '../domain/print/routeTimetable';
import { buildStopPoster } from '../domain/print/stopPoster';
import { listStopServices } from '../domain/print/stopServices';
import { writeScheduleCsv } from '../domain/timetableCsv/write';
import { getTrips } from '../domain/trips';
import type { OutgoingFile } from '../services/files';
import { useServices } from '../services/ServicesContext';
import { SHARING_FAILURE } from './sharingFailure';
import { useAppStores } from './useAppStores';
import { useDialog } from './useDialog';
import { useSettings } from './useSettings';

/** Each function opens the share sheet with one file, or tells the user why not. None rejects. */
export interface TimetableSharing {
  printRoute(routeId: string): Promise<void>;
  printStopPoster(stopId: string): Promise<void>;
  /** `draftTrips` replace the saved trips, for an editor with unsaved changes. */
  exportScheduleCsv(routeId: string, dayType: DayType, draftTrips?: readonly Trip[]): Promise<void>;
}

function getRoute(network: Network, routeId: string): Route {
  const route = network.routes.get(routeId);
  if (!route) {
    throw new InputError('This route has been deleted.');
  }
  return route;
}

export function useTimetableSharing(): TimetableSharing {
  const { clock, files } = useServices();
  const { networkStore } = useAppStores();
  const { use24h } = useSettings();
  const dialog = useDialog();

  const createFileName = (title: string, suffix: string, extension: 'csv' | 'html'): string =>
    createExportFileName({ title, date: clock.getNow(), suffix, extension });

  async function shareFile(
    createFile: (network: Network, options: PrintOptions) => OutgoingFile,
  ): Promise<void> {
    try {
      const options = { use24h, today: toIsoDate(clock.getNow()) };
      await files.shareFiles([createFile(networkStore.getState().network, options)]);
    } catch (error) {
      void dialog.inform(
        error instanceof InputError
          ? { title: 'Nothing to share', message: error.message }
          : SHARING_FAILURE,
      );
    }
  }

  return {
    printRoute: routeId =>
      shareFile((network, options) => {
        const route = getRoute(network, routeId);
        if (route.schedules.length === 0) {
          throw new InputError('This route has no times yet. Add a schedule first.');
        }
        const text = buildRouteTimetable(network, route, options);
        return {
          name: createFileName(route.name, 'timetable', 'html'),
          mimeType: 'text/html',
          text,
        };
      }),

    printStopPoster: stopId =>
      shareFile((network, options) => {
        const stop = network.stops.get(stopId);
        if (!stop || listStopServices(network, stopId).length === 0) {
          throw new InputError('No trip calls at this stop yet. Add a schedule first.');
        }
        const name = createFileName(stop.name, 'poster', 'html');
        return { name, mimeType: 'text/html', text: buildStopPoster(network, stop, options) };
      }),

    exportScheduleCsv: (routeId, dayType, draftTrips) =>
      shareFile(network => {
        const route = getRoute(network, routeId);
        const trips = draftTrips ?? getTrips(route, dayType);
        if (trips.length === 0) {
          throw new InputError(`This route has no ${dayType} trips.`);
        }
        const stopNames = route.stopIds.map(id => getStopName(network.stops, id));
        const text = writeScheduleCsv(stopNames, trips, dayType);
        return { name: createFileName(route.name, dayType, 'csv'), mimeType: 'text/csv', text };
      }),
  };
}
