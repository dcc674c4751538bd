import { readExportFile, type ImportContent } from '../../../src/domain/exportFile/read';
import { createId } from '../../../src/domain/ids';
import type { Route, Stop } from '../../../src/domain/model';
import { createRoute } from '../../../src/domain/networkEdits';
import { createRouteDraft, type RouteDraft } from '../../../src/domain/routeDraft';
import { setTrips } from '../../../src/domain/scheduleEdits';
import { runSteps } from '../../../src/domain/steps';
import { insertStop, moveStop, removeStop } from '../../../src/domain/stopEdits';
import { buildExportFile } from '../../buildExportFile';
import { START_TIME, type TestDevice } from '../TestDevice';
import { getVersionKey, type History } from './History';
import type { Random } from './random';

const HOLIDAY_DATES = ['2027-03-26', '2027-03-29'];

/** Every device can import this file, so they create the same ids independently. */
const SHARED_FILE: ImportContent = runSteps(
  readExportFile(
    JSON.stringify(
      buildExportFile({
        routes: [
          { name: 'North', stopNames: ['Gate', 'Halls'], trips: { weekday: [['08:00', '08:10']] } },
          {
            name: 'Loop',
            stopNames: ['Gate', 'Depot', 'Gate'],
            trips: { weekend: [['09:00', null, '09:20']] },
          },
        ],
      }),
    ),
  ),
);

/** One person, who makes random edits on any of their devices through the app's actions. */
export class SimulatedUser {
  private nameCount = 0;
  private previousRouteId = '';
  /** The route version that each device's open editor started from. */
  private readonly drafts = new Map<TestDevice, RouteDraft>();

  constructor(
    private readonly random: Random,
    private readonly history: History,
  ) {}

  /** Makes one edit, and returns its name. */
  editData(device: TestDevice): string {
    const { random, history } = this;
    const { actions } = device.stores;
    const { routes, stops } = device.network;
    // Returning to the same route often makes concurrent edits likely.
    const previousRoute = random.getInteger(2) === 0 ? routes.get(this.previousRouteId) : undefined;
    const route = previousRoute ?? random.pickItem(routes.values());
    this.previousRouteId = route?.id ?? '';
    const stop = random.pickItem(stops.values());
    const edits = {
      createRoute: () => this.createRoute(device),
      editRoute: () => route && this.saveEditedRoute(device, route),
      deleteRoute: () => route && actions.deleteRoute(route.id),
      deleteRouteAndUndo: () => route && actions.deleteRoute(route.id)(),
      renameStop: () => stop && actions.saveStop({ ...stop, name: this.createName() }),
      toggleFavorite: () => route && actions.setFavorite(route.id, random.getInteger(2) === 0),
      editHoliday: () => this.editHoliday(device),
      importFile: () => this.importFile(device),
      restoreEntry: () => this.restoreEntry(device),
      openOrSaveDraft: () => this.openOrSaveDraft(device, route),
    };
    const name = random.pickItem([
      ...Object.keys(edits),
      'editRoute',
      'editRoute',
      'editRoute',
    ]) as keyof typeof edits;
    const draft = this.drafts.get(device);
    const seenVersions =
      name === 'openOrSaveDraft' && draft ? [getVersionKey(draft.route)] : undefined;
    history.recordEdit(device, edits[name], seenVersions);
    return name;
  }

  private createName(): string {
    this.nameCount += 1;
    return `Edit ${this.nameCount}`;
  }

  private chooseStop(device: TestDevice): Stop {
    const isShared = this.random.getInteger(2) === 0;
    const sharedStop = isShared ? this.random.pickItem(device.network.stops.values()) : undefined;
    const updatedAt = START_TIME.toISOString();
    return sharedStop ?? { id: createId(), name: this.createName(), lat: 52, lng: 0, updatedAt };
  }

  private saveRoute(device: TestDevice, route: Route, stops: readonly Stop[]): void {
    const newStops = stops.filter(({ id }) => !device.network.stops.has(id));
    device.stores.actions.saveRoute({ ...route, name: this.createName() }, newStops);
  }

  private setRandomTrip(route: Route): Route {
    const startMinutes = this.random.getInteger(1000);
    const stopMinutes = route.stopIds.map((_, index) => startMinutes + 5 * index);
    return setTrips(route, 'weekday', [{ id: createId(), stopMinutes }]);
  }

  private createRoute(device: TestDevice): void {
    const stops = [this.chooseStop(device), this.chooseStop(device), this.chooseStop(device)];
    const route = createRoute(device.network, device.now);
    this.saveRoute(
      device,
      this.setRandomTrip({ ...route, stopIds: stops.map(({ id }) => id) }),
      stops,
    );
  }

  private saveEditedRoute(device: TestDevice, route: Route, draftStops: Iterable<Stop> = []): void {
    const stopIndex = this.random.getInteger(route.stopIds.length);
    const stop = this.chooseStop(device);
    const editedRoute = this.random.pickItem([
      this.setRandomTrip(route),
      moveStop(route, stopIndex, 0),
      insertStop(route, stopIndex, stop.id),
      route.stopIds.length > 2 ? removeStop(route, stopIndex) : route,
    ]);
    this.saveRoute(device, editedRoute ?? route, [...draftStops, stop]);
  }

  private openOrSaveDraft(device: TestDevice, route: Route | undefined): void {
    const draft = this.drafts.get(device);
    if (draft) {
      this.drafts.delete(device);
      this.saveEditedRoute(device, draft.route, draft.stops.values());
    } else if (route) {
      this.drafts.set(device, createRouteDraft(device.network, route));
    }
  }

  /** A restart closes the editor. */
  discardDraft(device: TestDevice): void {
    this.drafts.delete(device);
  }

  private editHoliday(device: TestDevice): void {
    const date = this.random.pickItem(HOLIDAY_DATES) ?? '';
    const holidays = this.random.getInteger(2) === 0 ? [{ date, label: this.createName() }] : [];
    device.stores.actions.saveHolidays(holidays, [date]);
  }

  private importFile(device: TestDevice): void {
    const isNewVersion = this.random.getInteger(2) === 0;
    const routes = SHARED_FILE.routes.map(route =>
      isNewVersion
        ? { ...route, name: this.createName(), updatedAt: device.now.toISOString() }
        : route,
    );
    const clashResolution = this.random.getInteger(4) === 0 ? 'keepBoth' : 'replace';
    device.stores.actions.importContent(
      { ...SHARED_FILE, routes },
      { clashResolution, includesHolidays: true },
    );
  }

  private restoreEntry({ stores, network }: TestDevice): void {
    const entry = this.random.pickItem(stores.deletedRoutesStore.getState().entries);
    if (entry?.kind === 'route') {
      const content = runSteps(readExportFile(stores.deletedRoutesStore.readExport(entry.id)));
      const options = { clashResolution: 'replace', includesHolidays: false } as const;
      stores.actions.importContent(content, options, entry.id);
    } else if (entry && network.routeIdsByStopId.has(entry.stop.id)) {
      stores.actions.restoreStop(entry);
    }
  }
}
