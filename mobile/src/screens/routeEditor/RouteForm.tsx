import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { Text } from '../../components/Text/Text';
import { formatCount } from '../../domain/format';
import type { Region } from '../../domain/geometry';
import type { Route, Stop } from '../../domain/model';
import { spacing } from '../../theme/tokens';
import { AddStopSheet, type AddStopMethod } from './AddStopSheet';
import { DraftStopEditor, type StopEditorTarget } from './DraftStopEditor';
import { EmbeddedMap } from './EmbeddedMap';
import { ExistingStopSheet } from './ExistingStopSheet';
import { FullScreenMap } from './FullScreenMap';
import { ReorderNotice } from './ReorderNotice';
import { RouteDetailsCard } from './RouteDetailsCard';
import { RouteEditorFooter } from './RouteEditorFooter';
import { useDraftCamera } from './useDraftCamera';
import { useRouteForm } from './useRouteForm';
import { VisitList } from './VisitList';

export interface RouteFormProps {
  initialRoute: Route;
  isNew: boolean;
}

/** The Route Editor, with the sheets and the full-screen layers that work on its draft. */
export function RouteForm({ initialRoute, isNew }: RouteFormProps): ReactElement {
  const { details, editor, hasChanges, isValid, updateDetails, saveRoute, openTimetableImport } =
    useRouteForm(initialRoute, isNew);
  const { draft } = editor;
  const { color } = details;
  const camera = useDraftCamera(draft);
  const [openSheet, setOpenSheet] = useState<'addStop' | 'existingStop'>();
  const [fullScreenMap, setFullScreenMap] = useState<{ focusesSearch: boolean }>();
  const [stopEditorTarget, setStopEditorTarget] = useState<StopEditorTarget>();

  const editVisit = useCallback((stopIndex: number) => {
    Keyboard.dismiss();
    setStopEditorTarget({ stopIndex });
  }, []);
  const editStop = useCallback(
    (stopId: string) => editVisit(draft.route.stopIds.indexOf(stopId)),
    [draft.route.stopIds, editVisit],
  );
  const mapProps = { draft, color, onPress: editor.addStopAt, onMarkerPress: editStop };

  function expandMap(focusesSearch: boolean): void {
    Keyboard.dismiss();
    setFullScreenMap({ focusesSearch });
  }

  function collapseMap(region: Region): void {
    setFullScreenMap(undefined);
    if (draft.visits.length > 1) {
      camera.requestFit();
    } else {
      camera.mapRef.current?.showRegion(region);
    }
  }

  function startAddingStop(method: AddStopMethod): void {
    if (method === 'map') {
      expandMap(false);
    } else if (method === 'existing') {
      setOpenSheet('existingStop');
    } else {
      setStopEditorTarget({ initialFocus: method });
    }
  }

  function addExistingStop(stop: Stop): void {
    setOpenSheet(undefined);
    editor.addExistingStop(stop);
    camera.requestFit();
  }

  const header = (
    <>
      <ScreenHeader
        title={isNew ? 'New route' : 'Edit route'}
        leading="close"
        actions={<Button label="Save" size="medium" isDisabled={!isValid} onPress={saveRoute} />}
      />
      {draft.hasReassignedTimes && <ReorderNotice />}
    </>
  );
  const footer = (
    <RouteEditorFooter
      editor={editor}
      onAddStop={() => editor.checkStopLimit() && setOpenSheet('addStop')}
      onStartFromSpreadsheet={isNew ? openTimetableImport : undefined}
    />
  );
  const listHeader = (
    <View>
      <View style={styles.cards}>
        <RouteDetailsCard details={details} showsErrors={hasChanges} onChange={updateDetails} />
        <EmbeddedMap
          {...mapProps}
          camera={camera}
          onExpand={() => expandMap(false)}
          onSearch={() => expandMap(true)}
        />
      </View>
      <SectionLabel placement="list">{formatCount(draft.visits.length, 'stop')}</SectionLabel>
    </View>
  );

  return (
    <View style={styles.fill}>
      <View aria-hidden={Boolean(stopEditorTarget)} collapsable={false} style={styles.fill}>
        <View aria-hidden={Boolean(fullScreenMap)} collapsable={false} style={styles.fill}>
          <Screen layout="fixed" header={header} footer={footer}>
            <VisitList
              draft={draft}
              color={color}
              untimedIndexes={editor.estimableIndexes}
              header={listHeader}
              EmptyContent={NoStopsCard}
              onEdit={editVisit}
              onMove={editor.moveStop}
              onRemove={editor.requestRemoval}
            />
          </Screen>
        </View>
        {fullScreenMap && (
          <FullScreenMap
            {...mapProps}
            initialRegion={camera.getVisibleRegion()}
            searchOrigins={camera.origins}
            focusesSearch={fullScreenMap.focusesSearch}
            onClose={collapseMap}
          />
        )}
      </View>
      {stopEditorTarget && (
        <DraftStopEditor
          editor={editor}
          camera={camera}
          color={color}
          target={stopEditorTarget}
          onClose={() => setStopEditorTarget(undefined)}
        />
      )}
      {openSheet === 'addStop' && (
        <AddStopSheet
          hasExistingStops={camera.origins.length > 0}
          onSelect={startAddingStop}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'existingStop' && (
        <ExistingStopSheet
          draft={draft}
          color={color}
          onSelect={addExistingStop}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </View>
  );
}

function NoStopsCard(): ReactElement {
  return (
    <Card style={styles.noStops}>
      <Text variant="rowTitle">No stops yet</Text>
      <Text color="textSecondary">
        Add them in the order that the bus calls. With two or more, the route can have a timetable.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cards: { gap: spacing.md },
  noStops: { gap: spacing.xs },
});
