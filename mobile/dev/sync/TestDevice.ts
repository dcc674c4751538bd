import { createApiClient, type ApiClientOptions } from '../../src/api/client';
import type { Network } from '../../src/domain/network';
import type { SyncServer } from '../../src/services/syncServer';
import type { RecordStorage } from '../../src/services/types';
import { openDataStores, type DataStores } from '../../src/store/appStores';
import type { LocalDataChoice } from '../../src/tasks/sync/planAccountChange';
import type { SyncStatus } from '../../src/tasks/sync/syncStatus';
import { createSyncTask, type SyncTask } from '../../src/tasks/sync/syncTask';
import { createFakeLifecycle } from '../../test/fakeLifecycle';
import { createMemoryStorage } from '../../test/fakes';
import { createFakeTokenStorage } from '../../test/fakeTokenStorage';
import type { Backend } from './Backend';
import { TEST_CODE } from './testLogins';

export const START_TIME = new Date('2027-01-12T08:06:00.000Z');

/** Answers a request. `forward` sends it to the server. */
export type Interceptor = (
  request: Request,
  forward: ApiClientOptions['fetch'],
) => Promise<Response>;

/** A phone without screens: the app's stores and sync task, on fake services. */
export class TestDevice {
  /** The device's time. Assigning it notifies no clock subscriber. */
  now = START_TIME;
  readonly lifecycle = createFakeLifecycle();
  readonly tokenStorage = createFakeTokenStorage();
  readonly entries = new Map<string, string>();
  /** The method and path of each request so far. */
  readonly requestLog: string[] = [];
  interceptor: Interceptor | undefined;
  stores!: DataStores;
  task!: SyncTask;

  private readonly syncServer: SyncServer;
  private readonly connectivityListeners = new Set<() => void>();
  private isOnline = true;
  private stopTask: (() => void) | undefined;

  /** Without `receivesEvents`, no other device's push starts a sync here. */
  constructor(backend: Backend, { receivesEvents = false } = {}) {
    const fetch = (request: Request): Promise<Response> => {
      this.requestLog.push(`${request.method} ${new URL(request.url).pathname}`);
      return this.interceptor ? this.interceptor(request, backend.fetch) : backend.fetch(request);
    };
    this.syncServer = {
      client: createApiClient({ baseUrl: backend.baseUrl, fetch }),
      openChangeEvents: receivesEvents ? backend.openChangeEvents : () => () => {},
    };
    this.launch();
  }

  get network(): Network {
    return this.stores.networkStore.getState().network;
  }

  get status(): SyncStatus {
    return this.task.statusStore.getState();
  }

  /** Kills the running app, if any, and launches it on `recordStorage`. */
  launch(recordStorage: RecordStorage = createMemoryStorage(this.entries)): void {
    this.terminate();
    const clock = { getNow: () => this.now, subscribe: () => () => {} };
    const { lifecycle, syncServer, tokenStorage, connectivityListeners } = this;
    const connectivity = {
      isOnline: () => this.isOnline,
      subscribe(listener: () => void) {
        connectivityListeners.add(listener);
        return () => connectivityListeners.delete(listener);
      },
    };
    this.stores = openDataStores({ recordStorage, clock });
    const services = { clock, connectivity, lifecycle, syncServer, tokenStorage };
    this.task = createSyncTask(services, this.stores);
    this.stopTask = this.task.start();
  }

  terminate(): void {
    this.stopTask?.();
    this.stopTask = undefined;
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.connectivityListeners.forEach(listener => listener());
  }

  advanceClock(milliseconds: number): void {
    this.now = new Date(this.now.getTime() + milliseconds);
  }

  /** Signs in with a test login, and waits for the first sync. Returns the account id. */
  async signIn(email: string, choice: LocalDataChoice = 'merge'): Promise<string> {
    await this.task.requestCode(email);
    const session = await this.task.verifyCode(email, TEST_CODE);
    await this.task.signIn(session, choice);
    await this.waitUntilSettled();
    return session.accountId;
  }

  /** Resolves when the status is anything but `syncing`. */
  waitUntilSettled(): Promise<void> {
    return new Promise(resolve => {
      const checkStatus = (): void => {
        if (this.status.syncState !== 'syncing') {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = this.task.statusStore.subscribe(checkStatus);
      checkStatus();
    });
  }
}
