import FileDown from 'lucide-react-native/icons/file-down';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { joinDetails } from '../../domain/format';
import { useAppStores } from '../../hooks/useAppStores';
import type { StackScreenProps } from '../../navigation/types';
import type { IncomingFile } from '../../services/files';
import { useServices } from '../../services/ServicesContext';
import { openDeletedRoute } from '../../store/readImportFile';
import { ImportProgress } from './ImportProgress';
import { ImportReview } from './ImportReview';
import { describeRefusal, formatFileSize } from './importText';
import { useImportFile } from './useImportFile';

export function ImportScreen({ route }: StackScreenProps<'Import'>): ReactElement {
  const { openedFileId, deletedRouteId } = route.params ?? {};
  const { files } = useServices();
  const { openedFiles, deletedRoutesStore } = useAppStores();
  const [initialFile] = useState((): Promise<IncomingFile> | undefined =>
    deletedRouteId
      ? Promise.resolve(openDeletedRoute(deletedRoutesStore, deletedRouteId))
      : openedFiles.get(openedFileId ?? ''),
  );
  const { state, loadFile } = useImportFile(initialFile);
  const [isPicking, setIsPicking] = useState(false);

  async function pickFile(): Promise<void> {
    // A provider may take a while to download the file, and allows only one picker at a time.
    setIsPicking(true);
    await loadFile(files.pickFile('json'));
    setIsPicking(false);
  }

  const header = deletedRouteId ? (
    <ScreenHeader title="Restore" subtitle="from Recently deleted" leading="close" />
  ) : (
    <ScreenHeader
      title="Import"
      subtitle={state.file && joinDetails(state.file.name, formatFileSize(state.file.byteCount))}
      leading="close"
    />
  );
  const renderPickButton = (label: string): ReactElement => (
    <Button label={label} icon={FolderOpen} isLoading={isPicking} onPress={pickFile} />
  );

  switch (state.status) {
    case 'idle':
      return (
        <Screen header={header}>
          <EmptyState
            icon={FileDown}
            title="Bring in a timetable"
            message="Choose a Timepoint file from an organiser, or a backup of your own. You’ll see what is inside before anything changes."
          >
            {renderPickButton('Choose file')}
          </EmptyState>
          <Banner
            icon={MessageCircle}
            title="Got it in a chat or an email?"
            message="Tap the file there, and open it with Timepoint."
          />
        </Screen>
      );
    case 'reading':
      return (
        <Screen header={header}>
          <ImportProgress progress={state.progress} />
        </Screen>
      );
    case 'refused':
      return (
        <Screen header={header}>
          <Banner variant="danger" {...describeRefusal(state.error)} />
          <EmptyState
            icon={FileX}
            tone="danger"
            title="Nothing was imported"
            message="Your routes are as they were. If the problem continues, ask the sender for a new export."
          >
            {!deletedRouteId && renderPickButton('Choose another file')}
          </EmptyState>
        </Screen>
      );
    case 'ready':
      return (
        <ImportReview header={header} content={state.content} deletedRouteId={deletedRouteId} />
      );
  }
}
