import Signpost from 'lucide-react-native/icons/signpost';
import { useMemo, useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import type { RoutePath } from '../../components/RouteMap/mapFeatures';
import { fitRegion } from '../../domain/geometry';
import { createRouteDraft } from '../../domain/routeDraft';
import { useDialog } from '../../hooks/useDialog';
import { useNetwork } from '../../hooks/useNetwork';
import { DISCARD_CHANGES_PROMPT } from '../../hooks/useUnsavedChangesGuard';
import { EditorLayer } from '../routeEditor/EditorLayer';
import { ExistingStopSheet } from '../routeEditor/ExistingStopSheet';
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
  const dialog = useDialog();
  const form = useStopForm(stop ?? { name });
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

  async function requestClose(): Promise<void> {
    if (!form.hasChanges || (await dialog.confirm(DISCARD_CHANGES_PROMPT))) {
      onClose();
    }
  }

  return (
    <EditorLayer onRequestClose={requestClose}>
      <StopForm
        title={stop ? 'Edit stop' : 'Add stop'}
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
