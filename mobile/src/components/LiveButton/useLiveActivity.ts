import { useState } from 'react';
import { useStore } from 'zustand';
import { getDepartureStopId, type Departure } from '../../domain/departures';
import { formatClockTime } from '../../domain/format';
import { findActiveSession, MAX_LIVE_HOURS, type LiveStartResult } from '../../domain/liveSession';
import { getStopName } from '../../domain/network';
import { useAppStores } from '../../hooks/useAppStores';
import { useAppTasks } from '../../hooks/useAppTasks';
import { useDialog } from '../../hooks/useDialog';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import type { DialogText } from '../Dialog/DialogContext';

const REFUSAL_TEXTS: Record<Exclude<LiveStartResult, 'started'>, DialogText> = {
  disabled: {
    title: 'Live countdowns are turned off',
    message: 'Allow Live Activities or notifications for Timepoint, then try again.',
  },
  departed: {
    title: 'Too late to follow this bus',
    message: 'It is leaving now or has already left. Choose a later one.',
  },
  tooEarly: {
    title: 'Too early to follow this bus',
    message: `A live countdown can start up to ${MAX_LIVE_HOURS} hours before the bus leaves. Set a reminder instead.`,
  },
  notRunning: {
    title: 'This bus can’t be followed',
    message: 'It doesn’t call at this stop on that day. Choose another one.',
  },
  failed: {
    title: 'Couldn’t start the live countdown',
    message: 'Try again. If several are already running, stop one first.',
  },
};

const STOP_FAILURE_TEXT: DialogText = {
  title: 'Couldn’t stop the live countdown',
  message: 'Timepoint will try again. You can also swipe it away on the Lock Screen.',
};

export interface LiveActivityControl {
  isRunning: boolean;
  isBusy: boolean;
  /** Starts or stops the activity, and tells the user the outcome. */
  toggleActivity(): Promise<void>;
}

export function useLiveActivity(departure: Departure): LiveActivityControl {
  const { device } = useServices();
  const { liveSessionStore, networkStore, settingsStore } = useAppStores();
  const { liveActivityTask } = useAppTasks();
  const dialog = useDialog();
  const toast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useStore(
    liveSessionStore,
    ({ sessions }) => findActiveSession(sessions, departure) !== undefined,
  );

  async function startActivity(): Promise<void> {
    setIsBusy(true);
    const result = await liveActivityTask.startActivity(departure);
    setIsBusy(false);

    if (result === 'started') {
      const clockTime = formatClockTime(departure.departsAt, settingsStore.getState().use24h);
      const { stops } = networkStore.getState().network;
      const stopName = getStopName(stops, getDepartureStopId(departure));
      toast.show({ message: `On your Lock Screen: ${clockTime} at ${stopName}` });
    } else if (result === 'disabled') {
      if (await dialog.confirm({ ...REFUSAL_TEXTS.disabled, confirmLabel: 'Enable in Settings' })) {
        await device.openSettings();
      }
    } else {
      await dialog.inform(REFUSAL_TEXTS[result]);
    }
  }

  async function stopActivity(): Promise<void> {
    if ((await liveActivityTask.stopActivity(departure)) === 'stopped') {
      toast.show({ message: 'Live countdown stopped' });
    } else {
      await dialog.inform(STOP_FAILURE_TEXT);
    }
  }

  return { isRunning, isBusy, toggleActivity: isRunning ? stopActivity : startActivity };
}
