import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import type { RouteDraftEditor } from './useRouteDraft';

export interface RouteEditorFooterProps {
  editor: RouteDraftEditor;
  onAddStop(): void;
  /** Offered while the route has no stops. */
  onStartFromSpreadsheet?(): void;
}

/** Stays on screen, so that its notice and its offer are seen at any scroll position. */
export function RouteEditorFooter({
  editor,
  onAddStop,
  onStartFromSpreadsheet,
}: RouteEditorFooterProps): ReactElement {
  return (
    <>
      {editor.draft.hasReassignedTimes && (
        <Banner
          variant="warning"
          icon={ArrowUpDown}
          title="Times follow the new order"
          message="Each trip keeps its times, earliest first."
        />
      )}
      <ButtonRow>
        <Button label="Add stop" icon={Plus} variant="tonal" onPress={onAddStop} />
        {editor.estimableIndexes.length > 0 && (
          <Button label="Estimate times" variant="outline" onPress={editor.estimateTimes} />
        )}
      </ButtonRow>
      {onStartFromSpreadsheet && editor.draft.visits.length === 0 && (
        <Button
          label="Start from a spreadsheet"
          icon={FileSpreadsheet}
          variant="plain"
          size="medium"
          onPress={onStartFromSpreadsheet}
        />
      )}
    </>
  );
}
