import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import List from 'lucide-react-native/icons/list';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { Chip } from '../../components/Chip/Chip';
import type { ConfirmOptions } from '../../components/Dialog/DialogContext';
import type { IconComponent } from '../../components/Icon/Icon';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import type { DayType, Route } from '../../domain/model';
import type { EditorMode } from '../../domain/scheduleDraft';
import { useAppStores } from '../../hooks/useAppStores';
import { useBaseNetwork } from '../../hooks/useBaseNetwork';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useDialog } from '../../hooks/useDialog';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useToast } from '../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { spacing } from '../../theme/tokens';
import { DayTypeControl } from './DayTypeControl';
import { OffsetList } from './OffsetList';
import { PasteBar } from './PasteBar';
import { PasteFields } from './PasteFields';
import { PastePreview } from './PastePreview';
import { RepeatFields } from './RepeatFields';
import { RepeatPreview } from './RepeatPreview';
import { SaveBar } from './SaveBar';
import { TripList } from './TripList';
import { useScheduleEditor, type EditorProps } from './useScheduleEditor';

/** One way to enter trips: its chip, and its parts in screen order. */
interface ModeView {
  label: string;
  icon: IconComponent;
  /** Inside the top card. */
  Fields?: ComponentType<EditorProps>;
  AboveOffsets?: ComponentType<EditorProps>;
  offsetsTitle: string;
  BelowOffsets?: ComponentType<EditorProps>;
}

const MODE_VIEWS: Record<EditorMode, ModeView> = {
  repeat: {
    label: 'Repeat',
    icon: Repeat,
    Fields: RepeatFields,
    offsetsTitle: 'Minutes from the first stop',
    BelowOffsets: RepeatPreview,
  },
  list: {
    label: 'List times',
    icon: List,
    AboveOffsets: TripList,
    offsetsTitle: 'New trips · minutes from the start',
  },
  paste: {
    label: 'Paste',
    icon: ClipboardPaste,
    Fields: PasteFields,
    AboveOffsets: PastePreview,
    offsetsTitle: 'Minutes from the first stop',
  },
};
const MODES = Object.keys(MODE_VIEWS) as EditorMode[];

const UNUSED_PASTE_PROMPT: ConfirmOptions = {
  title: 'Leave out the pasted timetable?',
  message: 'Its trips are not in the schedule yet. To add them, go back to Paste.',
  confirmLabel: 'Save without it',
  cancelLabel: 'Keep editing',
};

interface ScheduleEditorProps {
  /** The saved route. Its `stopIds` must not change while the editor is mounted. */
  route: Route;
  initialDayType: DayType;
}

export function ScheduleEditor({ route, initialDayType }: ScheduleEditorProps): ReactElement {
  const { actions } = useAppStores();
  const runSaveAction = useSaveAction();
  const dialog = useDialog();
  const toast = useToast();
  const isCompact = useIsCompact();
  const baseNetwork = useBaseNetwork();
  const editor = useScheduleEditor(route, initialDayType);
  const { leaveWithoutPrompt } = useUnsavedChangesGuard(editor.hasChanges);
  const { Fields, AboveOffsets, offsetsTitle, BelowOffsets } = MODE_VIEWS[editor.mode];
  const isPasting = editor.mode === 'paste';
  const showsOffsets = !isPasting || editor.paste.fit?.usesOffsets;

  async function saveSchedules(): Promise<void> {
    if (editor.paste.input.text !== '' && !(await dialog.confirm(UNUSED_PASTE_PROMPT))) {
      return;
    }
    await runSaveAction(
      () => actions.saveRoute(editor.savePlan.route, [], baseNetwork),
      () => {
        toast.show({ message: 'Schedule changes saved' });
        leaveWithoutPrompt();
      },
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Schedule" subtitle={route.name} leading="close" />}
      layout="fixed"
      footer={
        isPasting ? (
          <PasteBar editor={editor} />
        ) : (
          <SaveBar editor={editor} savedRoute={route} onSave={saveSchedules} />
        )
      }
    >
      <OffsetList
        editor={editor}
        title={showsOffsets ? offsetsTitle : undefined}
        header={
          <>
            <Card>
              <DayTypeControl value={editor.dayType} onChange={editor.setDayType} />
              <View style={[styles.modes, isCompact && styles.compactModes]}>
                {MODES.map(mode => (
                  <Chip
                    key={mode}
                    label={MODE_VIEWS[mode].label}
                    icon={isCompact ? undefined : MODE_VIEWS[mode].icon}
                    isSelected={mode === editor.mode}
                    onPress={() => editor.setMode(mode)}
                  />
                ))}
              </View>
              {Fields && <Fields editor={editor} />}
            </Card>
            {AboveOffsets && <AboveOffsets editor={editor} />}
          </>
        }
        footer={BelowOffsets && <BelowOffsets editor={editor} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  compactModes: { columnGap: spacing.xs },
});
