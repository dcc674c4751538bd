import type { Backend } from '../dev/sync/Backend';
import { createMemoryServer, type MemoryServerOptions } from '../dev/sync/memoryServer';
import { TestDevice } from '../dev/sync/TestDevice';
import { createApiClient, type ApiSchemas } from '../src/api/client';
import { createSyncApi } from '../src/api/sync';
import { buildRoute, STOP_A, STOP_B } from './builders';

export const EMAIL = 'rider@example.test';
export const ROUTE = buildRoute({ weekday: ['07:00 07:10'] });
export const MINUTE = 60_000;

const openDevices: TestDevice[] = [];

afterEach(() => openDevices.splice(0).forEach(device => device.terminate()));

/** Returns a device that is terminated after the test. */
export function openDevice(backend: Backend, options?: { receivesEvents: boolean }): TestDevice {
  const device = new TestDevice(backend, options);
  openDevices.push(device);
  return device;
}

/** Returns two devices of one account that both hold `ROUTE`, with empty request logs. */
export async function openSyncedDevices(serverOptions?: MemoryServerOptions) {
  const server = createMemoryServer(serverOptions);
  const [phone, tablet] = [openDevice(server), openDevice(server)];
  phone.stores.actions.saveRoute(ROUTE, [STOP_A, STOP_B]);
  const accountId = await phone.signIn(EMAIL);
  await tablet.signIn(EMAIL);
  phone.requestLog.length = 0;
  tablet.requestLog.length = 0;
  return { server, accountId, phone, tablet };
}

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) {
    await device.task.syncNow();
  }
}

export function renameRoute(device: TestDevice, name: string): void {
  device.stores.actions.saveRoute({ ...device.network.routes.get(ROUTE.id), name });
}

export function listRouteNames(device: TestDevice): string[] {
  return Array.from(device.network.routes.values(), route => route.name).sort();
}

/** Returns each entry of Recently deleted as "reason: name". */
export function listDeletedEntries(device: TestDevice): string[] {
  const { entries } = device.stores.deletedRoutesStore.getState();
  return entries.map(({ reason, name }) => `${reason}: ${name}`);
}

export function getNotices(device: TestDevice) {
  return device.stores.syncStore.getState().notices;
}

/** Stores a record as another release of the app would, with the session of `device`. */
export async function pushRawRecord(
  server: Backend,
  device: TestDevice,
  record: object,
): Promise<void> {
  const api = createSyncApi(createApiClient(server), await device.tokenStorage.getToken());
  const envelope = { updatedAt: '2027-01-12T08:07:00.000Z', deleted: false, deviceId: 'newer' };
  await api.pushRecords('', [{ ...envelope, ...record } as ApiSchemas['PushedRecord']]);
}
