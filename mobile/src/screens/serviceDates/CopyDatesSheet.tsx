import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { getRowPosition } from '../../components/ListRow/rowPosition';
import { Sheet } from '../../components/Sheet/Sheet';
import { VirtualList } from '../../components/VirtualList/VirtualList';
import { formatCount, formatNameList } from '../../domain/format';
import type { IsoDate, Route } from '../../domain/model';
import {
  describeServiceRanges,
  hasOtherServiceRanges,
  listServiceRanges,
} from '../../domain/serviceRanges';
import { compareByName } from '../../domain/text';
import { useNetwork } from '../../hooks/useNetwork';
import { useSaveServiceRanges } from '../../hooks/useSaveServiceRanges';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme/tokens';
import { getDistinguishingDirections } from '../routes/routeItems';
import { ExportRouteRow } from '../sharing/ExportRouteRow';

/** Up to this count, the sheet is only as tall as its rows. A longer list is virtualised. */
const MAX_FITTED_ROUTE_COUNT = 8;

export interface CopyDatesSheetProps {
  source: Route;
  today: IsoDate;
  onClose(): void;
}

/** Gives the service dates of `source` to the routes that the user selects. */
export function CopyDatesSheet({ source, today, onClose }: CopyDatesSheetProps): ReactElement {
  const { routes, stops } = useNetwork();
  const toast = useToast();
  const saveServiceRanges = useSaveServiceRanges();
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const otherRoutes = useMemo(
    () => [...routes.values()].filter(({ id }) => id !== source.id).sort(compareByName),
    [routes, source.id],
  );
  const directions = useMemo(
    () => getDistinguishingDirections([...routes.values()], stops),
    [routes, stops],
  );
  const isFitted = otherRoutes.length <= MAX_FITTED_ROUTE_COUNT;
  const targets = selectedIds.flatMap(id => routes.get(id) ?? []);
  const targetText = formatCount(targets.length, 'route');
  const areAllSelected = targets.length === otherRoutes.length;
  const overwrittenNames = targets
    .filter(target => hasOtherServiceRanges(target, source))
    .map(({ name }) => name);

  function toggleRoute({ id }: Route): void {
    setSelectedIds(ids => (ids.includes(id) ? ids.filter(item => item !== id) : [...ids, id]));
  }

  function copyDates(): void {
    saveServiceRanges(selectedIds, listServiceRanges(source), () => {
      onClose();
      toast.show({ message: `Dates copied to ${targetText}` });
    });
  }

  function renderRoute(route: Route, index: number): ReactElement {
    return (
      <ExportRouteRow
        route={route}
        direction={directions.get(route.id)}
        position={getRowPosition(index, otherRoutes.length)}
        isSelected={selectedIds.includes(route.id)}
        onToggle={() => toggleRoute(route)}
      />
    );
  }

  const footer = (
    <>
      {overwrittenNames.length > 0 && (
        <Banner
          variant="warning"
          title="This replaces other dates"
          message={`On ${formatNameList(overwrittenNames, 1)}.`}
        />
      )}
      <ButtonRow>
        <Button
          label={areAllSelected ? 'Clear' : 'Select all'}
          variant="outline"
          onPress={() => setSelectedIds(areAllSelected ? [] : otherRoutes.map(({ id }) => id))}
        />
        <Button
          label={targets.length > 0 ? `Copy to ${targetText}` : 'Copy'}
          isDisabled={targets.length === 0}
          onPress={copyDates}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      title="Copy dates"
      subtitle={describeServiceRanges(source, today)}
      layout={isFitted ? 'scroll' : 'fixed'}
      footer={footer}
      onClose={onClose}
    >
      {isFitted ? (
        <View style={styles.rows}>
          {otherRoutes.map((route, index) => (
            <Fragment key={route.id}>{renderRoute(route, index)}</Fragment>
          ))}
        </View>
      ) : (
        <VirtualList
          data={otherRoutes}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => renderRoute(item, index)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});
