import {
  findReplacedRoutes,
  isSameStop,
  planImport,
  type ImportOptions,
} from '../domain/exportFile/importPlan';
import type { ImportContent } from '../domain/exportFile/read';
import { compareRoutes } from '../domain/exportFile/routeChanges';
import { InputError } from '../domain/InputError';
import type { DateRange, Holiday, IsoDate, Route, Stop } from '../domain/model';
import { EMPTY_NETWORK, invertChanges, type Network, type NetworkChange } from '../domain/network';
import {
  planFavorite,
  planRouteDeletion,
  planRouteSave,
  planStopSave,
} from '../domain/networkEdits';
import { planRecolor, planRecolorUndo, type ColorByRouteId } from '../domain/recolor';
import { findRouteLimitError } from '../domain/routeLimits';
import { planServiceRanges } from '../domain/serviceRanges';
import type { Clock } from '../services/types';
import {
  archiveRoutes,
  archiveStops,
  createRemovalWrites,
  EMPTY_ARCHIVE,
  joinArchives,
  type Archive,
  type DeletedStop,
  type DeletionReason,
} from './archive';
import type { DeletedRoutesStore } from './deletedRoutesStore';
import type { NetworkStore } from './networkStore';
import { findStopData } from './records';

/** Reverts an action. Throws an `InputError` if routes or stops have changed since. */
export type Undo = () => void;

/** The user's edits. Each is one atomic commit: if it throws, nothing has changed. */
export interface Actions {
  /**
   * Saves a route with the stops that its editor created or changed, and restores each of its stops
   * that is deleted. `baseNetwork` is the network when the editor opened: a version of the route or
   * of an edited stop that arrived since then goes to Recently deleted.
   */
  saveRoute(route: Route, editedStops?: readonly Stop[], baseNetwork?: Network): void;
  /** Moves a route to Recently deleted. */
  deleteRoute(routeId: string): Undo;
  /** A version that arrived since `baseNetwork` goes to Recently deleted. */
  saveStop(stop: Stop, baseNetwork?: Network): void;
  /** Swaps an entry of Recently deleted with the stop's current version. */
  restoreStop(entry: DeletedStop): void;
  /** Its `Undo` restores only colours, so it also works after other edits. */
  setRouteColors(colorByRouteId: ColorByRouteId): Undo;
  /** Gives each of the routes the service dates `ranges`; none means all year. */
  setServiceRanges(routeIds: readonly string[], ranges: readonly DateRange[]): void;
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

function isSameRoute(local: Route, incoming: Route): boolean {
  return compareRoutes({ local, incoming }).length === 0;
}

/**
 * Returns the current version of each of `drafts` that has changed since the draft was read. An
 * import can change a record and keep its `updatedAt`, so that decides only without a base version.
 */
function findOverwrittenVersions<Value extends Route | Stop>(
  drafts: readonly Value[],
  currentById: ReadonlyMap<string, Value>,
  baseById: ReadonlyMap<string, Value>,
  isSame: (first: Value, second: Value) => boolean,
): Value[] {
  return drafts.flatMap(draft => {
    const current = currentById.get(draft.id);
    const base = baseById.get(draft.id);
    if (!current || current === base) {
      return [];
    }
    const hasChanged = base ? !isSame(current, base) : current.updatedAt !== draft.updatedAt;
    return hasChanged && !isSame(current, draft) ? [current] : [];
  });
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
    keepsEditTimes: boolean,
  ): void {
    const extraWrites = new Map([...added.writes, ...createRemovalWrites(removed.entries)]);
    networkStore.commitChanges(changes, { extraWrites, keepsEditTimes });
    if (extraWrites.size > 0) {
      deletedRoutesStore.updateEntries(added.entries, removed.entries);
    }
  }

  function commitWithUndo(
    changes: readonly NetworkChange[],
    lostRoutes: readonly Route[],
    reason: DeletionReason,
    restoredArchive: Archive = EMPTY_ARCHIVE,
  ): Undo {
    const before = getNetwork();
    const archive = archiveRoutes(before, lostRoutes, reason, clock.getNow());
    commitArchives(changes, archive, restoredArchive, true);
    const after = getNetwork();

    return () => {
      const { routes, stops } = getNetwork();
      if (routes !== after.routes || stops !== after.stops) {
        throw new InputError('Your routes have changed since. Restore it from Recently deleted.');
      }
      commitArchives(invertChanges(before, changes), restoredArchive, archive, true);
    };
  }

  return {
    saveRoute(route, editedStops = [], baseNetwork = EMPTY_NETWORK) {
      const limitError = findRouteLimitError(route);
      if (limitError) {
        throw new InputError(limitError);
      }
      const network = getNetwork();
      const now = clock.getNow();
      const usedStops = editedStops.filter(({ id }) => route.stopIds.includes(id));
      const deletedStops = [...new Set(route.stopIds)]
        .filter(id => !network.stops.has(id) && !usedStops.some(stop => stop.id === id))
        .flatMap(id => findStopData(networkStore.records, id) ?? []);
      const overwrittenRoutes = findOverwrittenVersions(
        [route],
        network.routes,
        baseNetwork.routes,
        isSameRoute,
      );
      const overwrittenStops = findOverwrittenVersions(
        usedStops,
        network.stops,
        baseNetwork.stops,
        isSameStop,
      );
      const archive = joinArchives([
        archiveRoutes(network, overwrittenRoutes, 'conflict', now),
        archiveStops(overwrittenStops, 'conflict', now),
      ]);
      const changes = planRouteSave(network, [route], [...usedStops, ...deletedStops]);
      commitArchives(changes, archive, EMPTY_ARCHIVE, false);
    },

    deleteRoute(routeId) {
      const network = getNetwork();
      const route = network.routes.get(routeId);
      return commitWithUndo(planRouteDeletion(network, routeId), route ? [route] : [], 'deleted');
    },

    saveStop(stop, baseNetwork = EMPTY_NETWORK) {
      const overwrittenStops = findOverwrittenVersions(
        [stop],
        getNetwork().stops,
        baseNetwork.stops,
        isSameStop,
      );
      const archive = archiveStops(overwrittenStops, 'conflict', clock.getNow());
      commitArchives([planStopSave(stop)], archive, EMPTY_ARCHIVE, false);
    },

    restoreStop({ id: entryId, stop }) {
      const { stops, routeIdsByStopId } = getNetwork();
      if (!routeIdsByStopId.has(stop.id)) {
        throw new InputError('No route uses this stop any more. Restore its route first.');
      }
      const current = stops.get(stop.id);
      const replacedStops = current && !isSameStop(current, stop) ? [current] : [];
      commitArchives(
        [planStopSave(stop)],
        archiveStops(replacedStops, 'replaced', clock.getNow()),
        deletedRoutesStore.readArchive(entryId),
        false,
      );
    },

    setRouteColors(colorByRouteId) {
      const before = getNetwork();
      networkStore.commitChanges(planRecolor(before, colorByRouteId));
      return () =>
        networkStore.commitChanges(planRecolorUndo(getNetwork(), before, colorByRouteId));
    },

    setServiceRanges(routeIds, ranges) {
      networkStore.commitChanges(planServiceRanges(getNetwork(), routeIds, ranges));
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
