import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { WidgetStopList, WidgetStopSnapshot } from '../../src/domain/widgetSnapshot';
import type { WidgetPublisher } from '../../src/services/widgetPublisher';
import { getSwitches } from '../switches';

export interface WidgetFiles {
  stopList: WidgetStopList | null;
  /** By stop id. */
  snapshots: Record<string, WidgetStopSnapshot>;
}

const NO_FILES: WidgetFiles = { stopList: null, snapshots: {} };

export const useWidgetFiles = create<WidgetFiles>()(
  persist(() => NO_FILES, { name: 'timepoint-preview-widget-files' }),
);

function assertWritable(): void {
  if (getSwitches().failsWidgetWrites) {
    throw new Error('Cannot write the widget file: the failsWidgetWrites switch is on.');
  }
}

export function clearWidgetFiles(): void {
  useWidgetFiles.setState(NO_FILES);
}

export const widgetPublisher: WidgetPublisher = {
  async publishStop(snapshot) {
    assertWritable();
    useWidgetFiles.setState(({ snapshots }) => ({
      snapshots: { ...snapshots, [snapshot.stopId]: snapshot },
    }));
  },
  async publishStopList(stopList) {
    assertWritable();
    const stopIds = new Set(stopList.stops.map(stop => stop.id));
    const entries = Object.entries(useWidgetFiles.getState().snapshots);
    const snapshots = Object.fromEntries(entries.filter(([stopId]) => stopIds.has(stopId)));
    useWidgetFiles.setState({ stopList, snapshots });
  },
};
