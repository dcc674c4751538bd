import { useCallback, useState } from 'react';
import type { Coordinate } from '../domain/model';
import { useServices } from '../services/ServicesContext';
import { useDialog } from './useDialog';
import { useToast } from './useToast';

export interface UserLocator {
  isLocating: boolean;
  /** Resolves to `undefined` without a position, and reports the cause to the user. */
  locateUser(): Promise<Coordinate | undefined>;
}

/** Reads the device's position on demand. Only `locateUser` requests the permission. */
export function useLocateUser(): UserLocator {
  const { device, location } = useServices();
  const dialog = useDialog();
  const toast = useToast();
  const [isLocating, setIsLocating] = useState(false);

  const locateUser = useCallback(async () => {
    setIsLocating(true);
    const result = await location.requestPosition();
    setIsLocating(false);
    if (result.status === 'found') {
      return result.coordinate;
    }
    if (result.status === 'unavailable') {
      toast.show({ message: 'Couldn’t find your location. Check that location is on.' });
      return undefined;
    }
    const shouldOpenSettings = await dialog.confirm({
      title: 'Location access is off',
      message: 'Allow it in Settings to see where you are on the map.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) {
      await device.openSettings();
    }
    return undefined;
  }, [device, dialog, location, toast]);

  return { isLocating, locateUser };
}
