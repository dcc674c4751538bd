import type { DateRange } from '../domain/model';
import { useAppStores } from './useAppStores';
import { useSaveAction } from './useSaveAction';

export type SaveServiceRanges = (
  routeIds: readonly string[],
  ranges: readonly DateRange[],
  onSaved?: () => void,
) => void;

/** Returns the function that sets the service dates of routes in one atomic commit. */
export function useSaveServiceRanges(): SaveServiceRanges {
  const { actions } = useAppStores();
  const runSaveAction = useSaveAction();
  return (routeIds, ranges, onSaved) => {
    void runSaveAction(() => actions.setServiceRanges(routeIds, ranges), onSaved);
  };
}
