import {
  findReplacedRoutes,
  planImport,
  type ImportOptions,
} from '../domain/exportFile/importPlan';
import type { ImportContent } from '../domain/exportFile/read';
import { InputError } from '../domain/InputError';
import type { Holiday, IsoDate, Route, Stop } from '../domain/model';
import { invertChanges, type Network, type NetworkChange } from '../domain/network';
import { planFavorite, planRouteDeletion, planRouteSave } from '../domain/networkEdits';
import { findRouteLimitError } from '../domain/routeLimits';
import type { Clock } from '../services/types';
import {
  archiveRoutes,
  createRemovalWrites,
  EMPTY_ARCHIVE,
  type Archive,
  type DeletedRoutesStore,
  type DeletionReason,
} from './deletedRoutesStore';
import type { NetworkStore } from './networkStore';

/** Reverts an action. Throws an `InputError` if routes or stops have changed since. */
export type Undo = () => void;

/** The user's edits. Each is one atomic commit: if it throws, nothing has changed. */
export interface Actions {
  /** Saves a route with the stops that its editor created or changed. */
  saveRoute(route: Route, editedStops?: readonly Stop[]): void;
  /** Moves a route to Recently deleted. */
  deleteRoute(routeId: string): Undo;
  saveStop(stop: Stop): void;
  /** `id` is a route id or a stop id. */
  setFavorite(id: string, isFavorite: boolean): void;
  /** Saves `holidays`, and deletes the other holidays among `replacedDates`. */
  saveHolidays(holidays: readonly Holiday[], replacedDates?: readonly IsoDate[]): void;
  /**
   * Each route that the import changes goes to Recently deleted. `restoredEntryId` is the entry
   * there that `content` was read from, which the same commit removes.
   */
  importContent(content: ImportContent, options: ImportOptions, restoredEntryId?: string): Undo;
}

export function createActions(
  networkStore: NetworkStore,
  deletedRoutesStore: DeletedRoutesStore,
  clock: Clock,
): Actions {
  const getNetwork = (): Network => networkStore.getState().network;

  function commitArchives(
    changes: readonly NetworkChange[],
    added: Archive,
    removed: Archive,
  ): void {
    const extraWrites = new Map([...added.writes, ...createRemovalWrites(removed.entries)]);
    networkStore.commitChanges(changes, { extraWrites, keepsEditTimes: true });
    deletedRoutesStore.updateEntries(added.entries, removed.entries);
  }

  function commitWithUndo(
    changes: readonly NetworkChange[],
    lostRoutes: readonly Route[],
    reason: DeletionReason,
    restoredArchive: Archive = EMPTY_ARCHIVE,
  ): Undo {
    const before = getNetwork();
    const archive = archiveRoutes(before, lostRoutes, reason, clock.getNow());
    commitArchives(changes, archive, restoredArchive);
    const after = getNetwork();

    return () => {
      const { routes, stops } = getNetwork();
      if (routes !== after.routes || stops !== after.stops) {
        throw new InputError('Your routes have changed since. Restore it from Recently deleted.');
      }
      commitArchives(invertChanges(before, changes), restoredArchive, archive);
    };
  }

  return {
    saveRoute(route, editedStops = []) {
      const limitError = findRouteLimitError(route);
      if (limitError) {
        throw new InputError(limitError);
      }
      networkStore.commitChanges(planRouteSave(getNetwork(), [route], editedStops));
    },

    deleteRoute(routeId) {
      const network = getNetwork();
      const route = network.routes.get(routeId);
      return commitWithUndo(planRouteDeletion(network, routeId), route ? [route] : [], 'deleted');
    },

    saveStop(stop) {
      networkStore.commitChanges([{ kind: 'stop', id: stop.id, value: stop }]);
    },

    setFavorite(id, isFavorite) {
      networkStore.commitChanges(planFavorite(getNetwork(), id, isFavorite));
    },

    saveHolidays(holidays, replacedDates = []) {
      const holidayByDate = new Map(holidays.map(holiday => [holiday.date, holiday]));
      const dates = new Set([...replacedDates, ...holidayByDate.keys()]);
      networkStore.commitChanges(
        Array.from(dates, id => ({ kind: 'holiday', id, value: holidayByDate.get(id) ?? null })),
      );
    },

    importContent(content, options, restoredEntryId) {
      const network = getNetwork();
      const changes = planImport(network, content, options);
      return commitWithUndo(
        changes,
        findReplacedRoutes(network, content, changes),
        'replaced',
        restoredEntryId ? deletedRoutesStore.readArchive(restoredEntryId) : EMPTY_ARCHIVE,
      );
    },
  };
}
