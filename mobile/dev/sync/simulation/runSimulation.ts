import { millisecondsInDay } from 'date-fns/constants';
import { MILLISECONDS_PER_MINUTE } from '../../../src/domain/departures';
import { createFailingStorage, createMemoryStorage } from '../../../test/fakes';
import type { Backend } from '../Backend';
import { createMemoryServer } from '../memoryServer';
import { TestDevice, type Interceptor } from '../TestDevice';
import { createTestEmail } from '../testLogins';
import { History } from './History';
import { createRandom, type Random } from './random';
import { SimulatedUser } from './SimulatedUser';

const STEP_COUNT = 50;
const MAX_SYNC_ROUND_COUNT = 10;
const ABSENCE_DAYS = 40;
const MAX_SKEW_MINUTES = 90;
/** One seed in this many has a database restore, which suspends two of the invariants. */
const RESTORE_SEED_INTERVAL = 8;
/** Small, so that responses span several pages and pushes are rejected with `retry`. */
const MAX_PAGE_SIZE = 12;

export interface SimulationResult {
  violations: string[];
  /** One line for each step. */
  steps: string[];
}

function failRequest(): Promise<Response> {
  return Promise.reject(new TypeError('Network request failed'));
}

class Simulation {
  readonly steps: string[] = [];
  readonly history = new History();
  readonly devices: [TestDevice, TestDevice, TestDevice];
  private readonly user: SimulatedUser;
  private readonly email = createTestEmail();
  private accountId = '';

  constructor(
    private readonly random: Random,
    private readonly backend: Backend,
  ) {
    this.devices = [new TestDevice(backend), new TestDevice(backend), new TestDevice(backend)];
    this.user = new SimulatedUser(random, this.history);
  }

  async runHistory(hasRestore: boolean): Promise<void> {
    for (const device of this.devices) {
      this.skewClock(device);
      this.editData(device);
      this.accountId = await device.signIn(this.email);
    }
    await this.runSteps(STEP_COUNT / 2);
    const restoreBackup = hasRestore ? await this.backend.backUpAccount(this.accountId) : undefined;
    await this.runSteps(STEP_COUNT / 2);
    if (restoreBackup) {
      this.steps.push('server: restoreDatabase');
      this.history.recordDatabaseRestore();
      await restoreBackup();
      await this.runSteps(STEP_COUNT / 5);
    }
    await this.syncUntilSettled(this.devices);
  }

  private async runSteps(stepCount: number): Promise<void> {
    const weightedSteps = [
      ...Array(20).fill(this.editData),
      ...Array(8).fill(this.syncDevice),
      ...Array(3).fill(this.dropResponse),
      ...Array(3).fill(this.editDuringRequest),
      ...Array(2).fill(this.killDuringCommit),
      ...Array(2).fill(this.skewClock),
      this.simulateAbsence,
    ] as ((device: TestDevice) => unknown)[];
    for (let index = 0; index < stepCount; index += 1) {
      const device = this.random.pickItem(this.devices) ?? this.devices[0];
      const step = this.random.pickItem(weightedSteps) ?? this.editData;
      this.steps.push(`device ${this.devices.indexOf(device)}: ${step.name}`);
      this.advanceClocks(1 + this.random.getInteger(10 * MILLISECONDS_PER_MINUTE));
      await step.call(this, device);
      this.devices.forEach(item => this.history.recordRecentlyDeleted(item));
    }
  }

  private advanceClocks(milliseconds: number): void {
    this.devices.forEach(device => device.advanceClock(milliseconds));
  }

  private editData(device: TestDevice): void {
    this.steps.push(`  ${this.user.editData(device)}`);
    this.history.recordRecentlyDeleted(device);
  }

  private skewClock(device: TestDevice): void {
    const skewMinutes = this.random.getInteger(2 * MAX_SKEW_MINUTES) - MAX_SKEW_MINUTES;
    device.advanceClock(skewMinutes * MILLISECONDS_PER_MINUTE);
  }

  private async syncDevice(device: TestDevice): Promise<void> {
    await device.task.syncNow();
    if (device.stores.syncStore.getState().session === 'expired') {
      await device.signIn(this.email);
    }
    this.history.recordRecentlyDeleted(device);
  }

  /** Syncs with `interceptor` on one of the first requests. */
  private async syncWithFault(
    device: TestDevice,
    interceptor: Interceptor,
    sync: () => Promise<void> = device.task.syncNow,
  ): Promise<void> {
    const faultIndex = device.requestLog.length + (this.random.pickItem([1, 1, 2, 3]) ?? 1);
    device.interceptor = (request, forward) =>
      device.requestLog.length === faultIndex ? interceptor(request, forward) : forward(request);
    await sync();
    device.interceptor = undefined;
  }

  private dropResponse(device: TestDevice): Promise<void> {
    return this.syncWithFault(device, async (request, forward) => {
      await (await forward(request)).text();
      return failRequest();
    });
  }

  /** While the response is in transit, the user edits here, and another device edits and syncs. */
  private editDuringRequest(device: TestDevice): Promise<void> {
    const otherDevice =
      this.random.pickItem(this.devices.filter(item => item !== device)) ?? device;
    return this.syncWithFault(device, async (request, forward) => {
      const response = await forward(request);
      this.editData(device);
      this.editData(otherDevice);
      await otherDevice.task.syncNow();
      return response;
    });
  }

  private async killDuringCommit(device: TestDevice): Promise<void> {
    this.user.discardDraft(device);
    const storage = createMemoryStorage(device.entries);
    let writableStorage = storage;
    device.launch({
      ...storage,
      set: (key, value) => writableStorage.set(key, value),
      remove: key => writableStorage.remove(key),
    });
    writableStorage = createFailingStorage(storage, this.random.getInteger(12));
    await device.waitUntilSettled();
    await this.syncWithFault(device, failRequest, () => {
      device.launch();
      return device.waitUntilSettled();
    });
  }

  /** Keeps `device` offline while the others edit and sync, until the server purges their tombstones. */
  private async simulateAbsence(device: TestDevice): Promise<void> {
    const otherDevices = this.devices.filter(item => item !== device);
    otherDevices.forEach(item => this.editData(item));
    await this.syncUntilSettled(otherDevices);
    this.history.recordAbsence(device);
    this.devices.forEach(item => this.user.discardDraft(item));
    this.advanceClocks(ABSENCE_DAYS * millisecondsInDay);
    await this.backend.purgeTombstones(this.accountId);
  }

  /** A pull can cause a stop repair, so rounds continue until one changes nothing. */
  private async syncUntilSettled(devices: readonly TestDevice[]): Promise<void> {
    const getCursors = (): string =>
      devices.map(({ stores }) => stores.syncStore.getState().cursor).join();
    for (let roundIndex = 0; roundIndex < MAX_SYNC_ROUND_COUNT; roundIndex += 1) {
      const previousCursors = getCursors();
      for (const device of devices) {
        await this.syncDevice(device);
      }
      if (getCursors() === previousCursors) {
        return;
      }
    }
    throw new Error(`The cursors still change after ${MAX_SYNC_ROUND_COUNT} sync rounds.`);
  }
}

/** Drives three devices through the history that `seed` selects, then checks the invariants. */
export async function runSimulation(
  seed: number,
  backend: Backend = createMemoryServer({ pageSize: 1 + (Math.abs(seed) % MAX_PAGE_SIZE) }),
): Promise<SimulationResult> {
  const simulation = new Simulation(createRandom(seed), backend);
  const { steps, history, devices } = simulation;
  try {
    await simulation.runHistory(seed % RESTORE_SEED_INTERVAL === 0);
    return { steps, violations: history.findViolations(devices) };
  } catch (error) {
    return { steps, violations: [String((error as Error).stack)] };
  } finally {
    devices.forEach(device => device.terminate());
  }
}
