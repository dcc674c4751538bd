import { toIsoDate } from '../../domain/dates';
import { listFavoriteStops } from '../../domain/home';
import type { IsoDate, Stop } from '../../domain/model';
import type { Network } from '../../domain/network';
import { getStopTimeIndex } from '../../domain/timeIndex';
import { WIDGET_SNAPSHOT_VERSION, type WidgetStopSnapshot } from '../../domain/widgetSnapshot';
import type { Services } from '../../services/types';
import { yieldToUi } from '../../store/runInSlices';
import { runAllSteps } from '../taskFailures';
import { buildStopSnapshot, type SnapshotOptions } from './buildStopSnapshot';
import { buildSummary, WIDGET_SUMMARY_KEY } from './buildSummary';
import { isSnapshotCurrent } from './isSnapshotCurrent';

export interface WriteOptions extends SnapshotOptions {
  /** When false, a stop whose data is unchanged is not rebuilt. */
  hasTimeChanged: boolean;
}

export interface WidgetWriter {
  /** Writes what has changed, or has failed before. Returns whether every write succeeded. */
  writeChanges(network: Network, options: WriteOptions): Promise<boolean>;
}

interface StopEntry {
  snapshot: WidgetStopSnapshot;
  buildDate: IsoDate;
  /** The data that `snapshot` was last checked against, compared by identity. */
  inputs: readonly unknown[];
  isPublished: boolean;
}

/** The first call writes everything, which also repairs a missing or corrupt file. */
export function createWidgetWriter({
  settingsStorage,
  widgetPublisher,
}: Pick<Services, 'settingsStorage' | 'widgetPublisher'>): WidgetWriter {
  const entries = new Map<string, StopEntry>();
  let stopListJson: string | undefined;
  let isStopListPublished = false;
  let isSummaryStored = false;

  function refreshEntry(network: Network, stop: Stop, options: WriteOptions): StopEntry {
    const { now, use24h, hasTimeChanged } = options;
    const entry = entries.get(stop.id);
    const inputs = [getStopTimeIndex(network, stop.id), network.stops, network.holidays, use24h];
    if (!hasTimeChanged && entry?.inputs.every((input, index) => input === inputs[index])) {
      return entry;
    }
    const snapshot = buildStopSnapshot(network, stop, options);
    const buildDate = toIsoDate(now);
    if (entry?.buildDate === buildDate && isSnapshotCurrent(entry.snapshot, snapshot, now)) {
      return { ...entry, inputs };
    }
    isSummaryStored = false;
    return { snapshot, buildDate, inputs, isPublished: false };
  }

  async function writeStop(network: Network, stop: Stop, options: WriteOptions): Promise<void> {
    await yieldToUi();
    const entry = refreshEntry(network, stop, options);
    entries.set(stop.id, entry);
    if (!entry.isPublished) {
      await widgetPublisher.publishStop(entry.snapshot);
      entry.isPublished = true;
    }
  }

  async function writeStopList(stops: readonly Stop[]): Promise<void> {
    const stopList = {
      version: WIDGET_SNAPSHOT_VERSION,
      stops: stops.map(({ id, name }) => ({ id, name })),
    };
    if (JSON.stringify(stopList) !== stopListJson) {
      stopListJson = JSON.stringify(stopList);
      isStopListPublished = false;
      isSummaryStored = false;
      const stopIds = new Set(stops.map(stop => stop.id));
      [...entries.keys()].filter(id => !stopIds.has(id)).forEach(id => entries.delete(id));
    }
    if (!isStopListPublished) {
      await widgetPublisher.publishStopList(stopList);
      isStopListPublished = true;
    }
  }

  async function writeSummary(stops: readonly Stop[], now: Date): Promise<void> {
    if (!isSummaryStored) {
      const snapshots = stops.flatMap(stop => entries.get(stop.id)?.snapshot ?? []);
      const summary = buildSummary(snapshots, now);
      await settingsStorage.setItem(WIDGET_SUMMARY_KEY, JSON.stringify(summary));
      isSummaryStored = true;
    }
  }

  return {
    writeChanges(network, options) {
      const stops = listFavoriteStops(network);
      // The list follows the stops, so that a widget never offers a stop before its file exists.
      return runAllSteps([
        ...stops.map(stop => () => writeStop(network, stop, options)),
        () => writeStopList(stops),
        () => writeSummary(stops, options.now),
      ]);
    },
  };
}
