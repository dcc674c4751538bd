import type { Services, Unsubscribe } from '../services/types';
import type { AppStores } from '../store/appStores';

export interface DepartureInputListeners {
  /** The network or the time format has changed. */
  onDataChange(): void;
  /** The app has returned to the foreground, or the clock or the time zone has jumped. */
  onTimeChange(): void;
}

/** Subscribes to everything that the instants and texts of departures depend on. */
export function subscribeToDepartureInputs(
  { clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>,
  { networkStore, settingsStore }: Pick<AppStores, 'networkStore' | 'settingsStore'>,
  { onDataChange, onTimeChange }: DepartureInputListeners,
): Unsubscribe {
  const unsubscribeFunctions = [
    networkStore.subscribe(() => onDataChange()),
    settingsStore.subscribe((settings, previousSettings) => {
      if (settings.use24h !== previousSettings.use24h) {
        onDataChange();
      }
    }),
    clock.subscribe(() => onTimeChange()),
    lifecycle.subscribe(() => {
      if (lifecycle.isForeground()) {
        onTimeChange();
      }
    }),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
