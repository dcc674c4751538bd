import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { getStopName } from '../../domain/network';
import { listOtherRouteNames, suggestStopName } from '../../domain/routeDraft';
import { useNetwork } from '../../hooks/useNetwork';
import { StopForm, type StopFormProps } from '../stopEditor/StopForm';
import { useStopForm, type StopFields } from '../stopEditor/useStopForm';
import { toDraftPath } from './DraftMap';
import { EditorLayer } from './EditorLayer';
import { StopOrderRow } from './StopOrderRow';
import { useDiscardPrompt } from './useDiscardPrompt';
import type { DraftCamera } from './useDraftCamera';
import type { RouteDraftEditor } from './useRouteDraft';

/** The visit to edit, or the way to position a new stop. */
export type StopEditorTarget =
  | { stopIndex: number; initialFocus?: undefined }
  | { stopIndex?: undefined; initialFocus: StopFormProps['initialFocus'] };

export interface DraftStopEditorProps {
  editor: RouteDraftEditor;
  camera: DraftCamera;
  color: string;
  target: StopEditorTarget;
  onClose(): void;
}

/** The Stop Editor over the Route Editor. Its Save changes the draft, not storage. */
export function DraftStopEditor({
  editor,
  camera,
  color,
  target: { stopIndex, initialFocus },
  onClose,
}: DraftStopEditorProps): ReactElement {
  const { draft } = editor;
  const network = useNetwork();
  const stopId = stopIndex === undefined ? undefined : draft.route.stopIds[stopIndex];
  const stop = stopId === undefined ? undefined : draft.stops.get(stopId);
  const form = useStopForm(stop ?? { name: suggestStopName(draft) });
  const initialIndex = stopIndex ?? draft.visits.length;
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const isMoved = selectedIndex !== initialIndex;
  const requestClose = useDiscardPrompt(form.hasChanges || isMoved, onClose);
  const title = stopId === undefined ? 'Add stop' : 'Edit stop';
  const otherStopNames = draft.route.stopIds
    .filter((_, index) => index !== stopIndex)
    .map(id => getStopName(draft.stops, id));
  const paths = useMemo(() => [{ ...toDraftPath(draft, color), isDimmed: true }], [draft, color]);

  function saveStop(fields: StopFields): void {
    if (stopId === undefined) {
      editor.addNewStop(fields);
    } else if (form.hasChanges) {
      editor.updateStop(stopId, fields);
    }
    if (isMoved) {
      editor.moveStop(initialIndex, selectedIndex);
    }
    if (fields.lat !== stop?.lat || fields.lng !== stop.lng) {
      camera.requestFit();
    }
    onClose();
  }

  return (
    <EditorLayer announcement={title} onRequestClose={requestClose}>
      <StopForm
        title={title}
        form={form}
        paths={paths}
        searchOrigins={camera.origins}
        defaultRegion={camera.getVisibleRegion()}
        routeNames={stopId ? ['this route', ...listOtherRouteNames(network, draft, stopId)] : []}
        initialFocus={initialFocus}
        onSave={saveStop}
        onClose={requestClose}
      >
        {otherStopNames.length > 0 && (
          <StopOrderRow
            otherStopNames={otherStopNames}
            stopIndex={selectedIndex}
            onChange={setSelectedIndex}
          />
        )}
        {stopIndex !== undefined && (
          <Button
            label="Remove from route"
            icon={Trash2}
            variant="dangerTonal"
            onPress={() => editor.requestRemoval(stopIndex, onClose)}
          />
        )}
      </StopForm>
    </EditorLayer>
  );
}
