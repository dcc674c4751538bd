import type { Route } from '../../../src/domain/model';
import type { Network } from '../../../src/domain/network';
import { isSameJson } from '../../../src/store/json';
import type { RecordMap, StoredRecord } from '../../../src/store/records';
import type { TestDevice } from '../TestDevice';

/** Every edit gives its route or stop a new name, so an id and a name identify one version. */
export function getVersionKey({ id, name }: { id: string; name: string }): string {
  return `${id}/${name}`;
}

function listVersionKeys({ routes, stops }: Network): string[] {
  return [...routes.values(), ...stops.values()].map(getVersionKey);
}

function getTimetableKey(route: Route): string {
  const times = route.schedules.map(({ trips }) => trips.map(trip => trip.stopMinutes));
  return JSON.stringify([getVersionKey(route), route.stopIds, times]);
}

/** What the users did and saw, independent of the sync protocol. It checks the final state. */
export class History {
  private readonly writtenVersions = new Set<string>();
  /** The versions that a user overwrote while seeing them, or that Recently deleted has held. */
  private readonly supersededVersions = new Set<string>();
  private readonly timetableKeys = new Set<string>();
  private deletions: { key: string; record: StoredRecord }[] = [];
  /** The records that may outlive a purged deletion: a known limit. */
  private readonly unacknowledgedKeys = new Set<string>();
  private hasRestoredDatabase = false;

  /** Runs a user's `edit` on `device`. An edit of a stale draft supersedes only `seenVersions`. */
  recordEdit(device: TestDevice, edit: () => void, seenVersions?: readonly string[]): void {
    const previousVersions = listVersionKeys(device.network);
    const previousRecords: RecordMap = new Map(device.stores.networkStore.records);
    edit();
    const versions = new Set(listVersionKeys(device.network));
    (seenVersions ?? previousVersions)
      .filter(version => !versions.has(version))
      .forEach(version => this.supersededVersions.add(version));

    for (const [key, record] of device.stores.networkStore.records) {
      const previous = previousRecords.get(key);
      if (record === previous) {
        continue;
      }
      // An edit cancels a deletion that was never pushed.
      this.deletions = this.deletions.filter(
        deletion =>
          !(
            deletion.key === key &&
            previous?.isDirty &&
            deletion.record.updatedAt === previous.updatedAt
          ),
      );
      if (record.deleted) {
        this.deletions.push({ key, record });
      }
      if (record.kind === 'stop') {
        // A stop is deleted with its last route, whichever version of it the user saw.
        const versionSet = record.deleted ? this.supersededVersions : this.writtenVersions;
        versionSet.add(getVersionKey(record.data));
      } else if (record.kind === 'route' && !record.deleted) {
        this.writtenVersions.add(getVersionKey(record.data));
        this.timetableKeys.add(getTimetableKey(record.data));
      }
    }
  }

  recordRecentlyDeleted(device: TestDevice): void {
    for (const entry of device.stores.deletedRoutesStore.getState().entries) {
      const id = entry.kind === 'route' ? entry.routeId : entry.stop.id;
      this.supersededVersions.add(getVersionKey({ id, name: entry.name }));
    }
  }

  recordAbsence(device: TestDevice): void {
    for (const [key, record] of device.stores.networkStore.records) {
      if (!record.deleted && record.syncedUpdatedAt === undefined) {
        this.unacknowledgedKeys.add(key);
      }
    }
  }

  recordDatabaseRestore(): void {
    this.hasRestoredDatabase = true;
  }

  /** Returns a description of each invariant that the settled `devices` violate. */
  findViolations(devices: readonly [TestDevice, ...TestDevice[]]): string[] {
    const [{ network, stores }] = devices;
    const routes = [...network.routes.values()];
    const violations = [
      ...devices.flatMap((device, index) => [
        ...(device.status.syncState === 'ok' ? [] : [`Device ${index} is not up to date.`]),
        ...(hasSameData(device.network, network) ? [] : [`Device ${index} differs from device 0.`]),
      ]),
      ...routes
        .filter(route => route.stopIds.some(id => !network.stops.has(id)))
        .map(route => `Route ${route.name} refers to a missing stop.`),
      ...routes
        .filter(route => !this.timetableKeys.has(getTimetableKey(route)))
        .map(route => `Route ${route.name} has stops and times that no edit saved together.`),
    ];
    // A known limit: a restore can revert a deletion, or lose a concurrent edit.
    return this.hasRestoredDatabase
      ? violations
      : [
          ...violations,
          ...this.findLostEdits(network),
          ...this.findRevertedDeletions(stores.networkStore.records),
        ];
  }

  private findLostEdits(network: Network): string[] {
    const versions = new Set(listVersionKeys(network));
    return [...this.writtenVersions]
      .filter(version => !versions.has(version) && !this.supersededVersions.has(version))
      .map(version => `Edit ${version} is lost, and was never in Recently deleted.`);
  }

  /** A stop is exempt, because a route that uses it restores it. */
  private findRevertedDeletions(records: RecordMap): string[] {
    return this.deletions
      .filter(({ key, record }) => record.kind !== 'stop' && !this.unacknowledgedKeys.has(key))
      .filter(({ key, record }) => {
        const final = records.get(key);
        return final && !final.deleted && final.updatedAt < record.updatedAt;
      })
      .map(({ key }) => `The deletion of ${key} is reverted without a later edit.`);
  }
}

function hasSameData(first: Network, second: Network): boolean {
  return (['routes', 'stops', 'holidays', 'favorites'] as const).every(name =>
    isSameJson(Object.fromEntries<unknown>(first[name]), Object.fromEntries<unknown>(second[name])),
  );
}
