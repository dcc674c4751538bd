import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import type { MapPin, RoutePath } from '../../components/RouteMap/mapFeatures';
import { RouteMap } from '../../components/RouteMap/RouteMap';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { TextField } from '../../components/TextField/TextField';
import { parseCoordinate, type Axis } from '../../domain/coordinateText';
import { formatNameList } from '../../domain/format';
import { fitRegion, type Region } from '../../domain/geometry';
import type { Coordinate, Place } from '../../domain/model';
import type { MapHandle } from '../../services/mapView';
import { useServices } from '../../services/ServicesContext';
import { CoordinateFields } from './CoordinateFields';
import { EditorMapControls } from './EditorMapControls';
import { PlaceSearchPanel } from './PlaceSearchPanel';
import { useEditorMapStyle } from './useEditorMapStyle';
import { toCoordinateTexts, type StopFields, type StopFormState } from './useStopForm';

export interface StopFormProps {
  title: string;
  subtitle?: string;
  form: StopFormState;
  /** The lines to draw under the stop. */
  paths: readonly RoutePath[];
  /** Search results near these coordinates come first. */
  searchOrigins: readonly Coordinate[];
  /** The area to show while the stop has no position. */
  defaultRegion?: Region;
  /** The routes that share the stop. With fewer than two, the form shows no notice. */
  routeNames: readonly string[];
  initialFocus?: 'search' | 'coordinates';
  /** Whether a search result sets only the position. By default it also sets the name. */
  keepsName?: boolean;
  onSave(fields: StopFields): void;
  /** Defaults to going back in the stack. */
  onClose?(): void;
  /** Shown under the fields. */
  children?: ReactNode;
  /** Buttons for the bottom bar. */
  footer?: ReactNode;
}

/** The Stop Editor, for a stored stop or for one in a route's draft. */
export function StopForm({
  title,
  subtitle,
  form: { texts, errors, coordinate, fields, updateTexts },
  paths,
  searchOrigins,
  defaultRegion,
  routeNames,
  initialFocus,
  keepsName = false,
  onSave,
  onClose,
  children,
  footer,
}: StopFormProps): ReactElement {
  const { MapView } = useServices();
  const mapStyle = useEditorMapStyle();
  const mapRef = useRef<MapHandle>(null);
  const { lat, lng } = coordinate ?? {};
  const pins = useMemo(
    (): MapPin[] =>
      lat === undefined || lng === undefined
        ? []
        : [{ id: 'stop', coordinate: { lat, lng }, label: 'Stop position', variant: 'selected' }],
    [lat, lng],
  );

  function updateAndShowCoordinate(changes: Partial<Record<Axis, string>>): void {
    updateTexts(changes);
    const nextCoordinate = parseCoordinate({ ...texts, ...changes });
    if (nextCoordinate) {
      mapRef.current?.showRegion(fitRegion([nextCoordinate]));
    }
  }

  function selectPlace(place: Place): void {
    if (!keepsName) {
      updateTexts({ name: place.name });
    }
    updateAndShowCoordinate(toCoordinateTexts(place));
  }

  const saveButton = (
    <Button
      label="Save"
      size="medium"
      isDisabled={!fields}
      onPress={() => fields && onSave(fields)}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          leading="close"
          onLeadingPress={onClose}
          actions={saveButton}
        />
      }
      footer={footer}
    >
      <PlaceSearchPanel
        origins={searchOrigins}
        autoFocus={initialFocus === 'search'}
        onSelect={selectPlace}
      />
      {routeNames.length > 1 && (
        <Banner title="Shared stop" message={`Changes apply to ${formatNameList(routeNames)}.`} />
      )}
      <Card variant="flush">
        <RouteMap
          ref={mapRef}
          paths={paths}
          pins={pins}
          region={coordinate ? fitRegion([coordinate]) : defaultRegion}
          fitMode="once"
          onPress={position => updateTexts(toCoordinateTexts(position))}
          style={mapStyle}
        />
        {MapView && (
          <EditorMapControls
            hint={`Tap the map to ${coordinate ? 'move' : 'place'} the stop`}
            locateLabel="Use my location"
            onLocate={position => updateAndShowCoordinate(toCoordinateTexts(position))}
          />
        )}
      </Card>
      <Card>
        <TextField
          label="Name"
          aria-label="Stop name"
          value={texts.name}
          error={errors.name}
          autoCapitalize="words"
          selectTextOnFocus
          enterKeyHint="done"
          onChangeText={name => updateTexts({ name })}
        />
        <CoordinateFields
          texts={texts}
          errors={errors}
          autoFocus={initialFocus === 'coordinates'}
          onChange={updateAndShowCoordinate}
        />
        <TextField
          label="Note (optional)"
          placeholder="Where to wait, what to look for"
          value={texts.note}
          error={errors.note}
          multiline
          onChangeText={note => updateTexts({ note })}
        />
      </Card>
      {children}
    </Screen>
  );
}
