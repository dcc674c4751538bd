import type { DateRange } from '../domain/model';
import { planServiceRanges } from '../domain/serviceRanges';
import { useAppStores } from './useAppStores';
import { useSaveAction } from './useSaveAction';

export type SaveServiceRanges = (
  routeIds: readonly string[],
  ranges: readonly DateRange[],
  onSaved?: () => void,
) => void;

/** Returns the function that sets the service dates of routes in one atomic commit. */
export function useSaveServiceRanges(): SaveServiceRanges {
  const { networkStore } = useAppStores();
  const runSaveAction = useSaveAction();
  return (routeIds, ranges, onSaved) => {
    const changes = planServiceRanges(networkStore.getState().network, routeIds, ranges);
    void runSaveAction(() => networkStore.commitChanges(changes), onSaved);
  };
}
