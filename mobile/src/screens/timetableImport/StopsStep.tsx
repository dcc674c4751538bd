import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/ListRow/ListRow';
import { getRowPosition } from '../../components/ListRow/rowPosition';
import type { MapPin } from '../../components/RouteMap/mapFeatures';
import { RouteMap } from '../../components/RouteMap/RouteMap';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { StopPin } from '../../components/StopPin/StopPin';
import { VirtualList } from '../../components/VirtualList/VirtualList';
import { formatCoordinate, formatCount, joinDetails } from '../../domain/format';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useTheme } from '../../theme/useTheme';
import { useEditorMapStyle } from '../stopEditor/useEditorMapStyle';
import { ImportedStopEditor } from './ImportedStopEditor';
import type { ImportedRoute, ImportedStop } from './useImportedRoute';

/** Above this count, numbered pins would hide the line. */
const MAX_PIN_COUNT = 30;

interface StopsStepProps {
  draft: ImportedRoute;
  onBack(): void;
  onSave(): void;
}

function describeStop({ name, stop, isExisting, visitIndexes }: ImportedStop): string {
  const positionText = stop ? formatCoordinate(stop) : 'Needs a position';
  return joinDetails(
    isExisting ? 'Existing stop' : positionText,
    stop?.name !== name && stop?.name,
    visitIndexes.length > 1 && formatCount(visitIndexes.length, 'visit'),
  );
}

/** The second step: a position, or an existing stop, for each name of the timetable. */
export function StopsStep({ draft, onBack, onSave }: StopsStepProps): ReactElement {
  const { stops, route } = draft;
  const { color } = draft.details;
  const { colors } = useTheme();
  const contentStyle = useListContentStyle({ hasFooter: true });
  const mapStyle = useEditorMapStyle();
  const [editedKey, setEditedKey] = useState<string>();
  const editedStop = stops.find(({ key }) => key === editedKey);
  const pendingStops = stops.filter(({ stop }) => !stop);

  const { path, pins } = useMemo(() => {
    const visits = stops
      .flatMap(({ stop, visitIndexes }) =>
        stop ? visitIndexes.map(index => ({ stop, index })) : [],
      )
      .sort((first, second) => first.index - second.index);
    const coordinates = visits.map(({ stop: { lat, lng } }) => ({ lat, lng }));
    const stopPins = stops.flatMap(({ key, name, stop }, index): MapPin[] =>
      stop
        ? [
            {
              id: key,
              coordinate: stop,
              label: name,
              variant: 'numbered',
              number: index + 1,
              color,
            },
          ]
        : [],
    );
    return {
      path: { id: route.id, color, coordinates },
      pins: stopPins.length > MAX_PIN_COUNT ? [] : stopPins,
    };
  }, [stops, route.id, color]);
  const paths = useMemo(() => [path], [path]);

  /** Continues with the next stop without a position, unless the user was only correcting one. */
  function finishStop(): void {
    const nextStop = pendingStops.find(({ key }) => key !== editedKey);
    setEditedKey(editedStop?.stop ? undefined : nextStop?.key);
  }

  const footer =
    pendingStops.length > 0 ? (
      <Button
        label={`Position ${formatCount(pendingStops.length, 'stop')}`}
        onPress={() => setEditedKey(pendingStops[0]?.key)}
      />
    ) : (
      <Button label="Save route" onPress={onSave} />
    );

  return (
    <>
      <View aria-hidden={Boolean(editedStop)} collapsable={false} style={styles.fill}>
        <Screen
          layout="fixed"
          header={
            <ScreenHeader
              title="New route"
              subtitle="2 of 2 · stops"
              leading="back"
              onLeadingPress={onBack}
            />
          }
          footer={footer}
        >
          <VirtualList
            data={stops}
            keyExtractor={({ key }) => key}
            renderItem={({ item, index }) => (
              <ListRow
                title={item.name}
                subtitle={describeStop(item)}
                aria-label={`${index + 1}, ${item.name}, ${describeStop(item)}`}
                position={getRowPosition(index, stops.length)}
                leading={
                  <StopPin
                    variant="numbered"
                    number={index + 1}
                    color={item.stop ? color : colors.inactive}
                  />
                }
                hasChevron
                onPress={() => setEditedKey(item.key)}
              />
            )}
            contentContainerStyle={contentStyle}
            ListHeaderComponent={
              <>
                {path.coordinates.length > 0 && (
                  <Card variant="flush">
                    <RouteMap paths={paths} pins={pins} style={mapStyle} />
                  </Card>
                )}
                <SectionLabel placement="list">
                  {`${stops.length - pendingStops.length} of ${formatCount(stops.length, 'stop')} positioned`}
                </SectionLabel>
              </>
            }
          />
        </Screen>
      </View>
      {editedStop && (
        <ImportedStopEditor
          key={editedStop.key}
          draft={draft}
          importedStop={editedStop}
          path={path}
          onDone={finishStop}
          onClose={() => setEditedKey(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
