import Signpost from 'lucide-react-native/icons/signpost';
import { useMemo, useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import type { RoutePath } from '../../components/RouteMap/mapFeatures';
import { fitRegion } from '../../domain/geometry';
import { createRouteDraft } from '../../domain/routeDraft';
import { useNetwork } from '../../hooks/useNetwork';
import { EditorLayer } from '../routeEditor/EditorLayer';
import { ExistingStopSheet } from '../routeEditor/ExistingStopSheet';
import { useDiscardPrompt } from '../routeEditor/useDiscardPrompt';
import { StopForm } from '../stopEditor/StopForm';
import { useStopForm, type StopFields } from '../stopEditor/useStopForm';
import type { ImportedRoute, ImportedStop } from './useImportedRoute';

interface ImportedStopEditorProps {
  draft: ImportedRoute;
  importedStop: ImportedStop;
  /** The line through the stops that have a position. */
  path: RoutePath;
  onDone(): void;
  onClose(): void;
}

/** The Stop Editor for one name of the timetable. It never changes an existing stop. */
export function ImportedStopEditor({
  draft,
  importedStop: { key, name, stop, isExisting },
  path,
  onDone,
  onClose,
}: ImportedStopEditorProps): ReactElement {
  const network = useNetwork();
  const form = useStopForm(stop ?? { name });
  const requestClose = useDiscardPrompt(form.hasChanges, onClose);
  const title = stop ? 'Edit stop' : 'Add stop';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const routeDraft = useMemo(() => createRouteDraft(network, draft.route), [network, draft.route]);
  const paths = useMemo(() => [{ ...path, isDimmed: true }], [path]);
  const origins = useMemo(
    () => (path.coordinates.length > 0 ? path.coordinates : [...network.stops.values()]),
    [path, network.stops],
  );

  function saveStop(fields: StopFields): void {
    if (form.hasChanges) {
      draft.setNewStop(key, fields);
    }
    onDone();
  }

  return (
    <EditorLayer announcement={`${title}, ${name}`} onRequestClose={requestClose}>
      <StopForm
        title={title}
        subtitle={name}
        // The timetable's name is the one that riders know, so a search result keeps it.
        keepsName
        form={form}
        paths={paths}
        searchOrigins={origins}
        defaultRegion={fitRegion(origins)}
        routeNames={[]}
        onSave={saveStop}
        onClose={requestClose}
        footer={
          network.stops.size > 0 && (
            <Button
              label="Use an existing stop"
              icon={Signpost}
              variant="tonal"
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      >
        {isExisting && (
          <Banner
            title="This is an existing stop"
            message="A change here makes a separate stop for this route."
          />
        )}
      </StopForm>
      {isSheetOpen && (
        <ExistingStopSheet
          draft={routeDraft}
          color={draft.details.color}
          onSelect={existingStop => {
            setIsSheetOpen(false);
            draft.setExistingStop(key, existingStop);
            onDone();
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </EditorLayer>
  );
}
