import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton/IconButton';
import { OptionSheet, type SheetOption } from '../../components/OptionSheet/OptionSheet';
import { DAY_TYPE_LABELS, formatCount } from '../../domain/format';
import { DAY_TYPES, type DayType } from '../../domain/model';
import { copyTrips, replaceTrips } from '../../domain/scheduleEdits';
import { useDialog } from '../../hooks/useDialog';
import { useTimetableSharing } from '../../hooks/useTimetableSharing';
import { ShiftSheet } from './ShiftSheet';
import type { EditorProps } from './useScheduleEditor';

/** The button and sheets for the actions on all listed trips. */
export function ScheduleMenu({ editor }: EditorProps): ReactElement {
  const { dayType, trips, applyEdit } = editor;
  const dialog = useDialog();
  const { exportScheduleCsv } = useTimetableSharing();
  const [openSheet, setOpenSheet] = useState<'menu' | 'shift' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const scheduleName = `${DAY_TYPE_LABELS[dayType]} schedule`;

  async function copySchedule(targetDayType: DayType): Promise<void> {
    const targetTrips = editor.getTrips(targetDayType);
    const isConfirmed =
      targetTrips.length === 0 ||
      (await dialog.confirm({
        title: `Replace the ${DAY_TYPE_LABELS[targetDayType]} schedule?`,
        message: `Its ${formatCount(targetTrips.length, 'trip')} will be lost when you save.`,
        confirmLabel: 'Replace schedule',
        isDestructive: true,
      }));
    if (isConfirmed) {
      const copies = copyTrips(trips, targetDayType);
      applyEdit({ trips: replaceTrips(targetTrips, copies) }, targetDayType);
    }
  }

  async function deleteSchedule(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Delete the ${scheduleName}?`,
      message: `Its ${formatCount(trips.length, 'trip')} will be lost when you save.`,
      confirmLabel: 'Delete schedule',
      isDestructive: true,
    });
    if (isConfirmed) {
      applyEdit({ trips: [] });
    }
  }

  const options: SheetOption<() => void>[] = [
    { value: () => setOpenSheet('shift'), label: 'Shift all trips', icon: MoveHorizontal },
    ...DAY_TYPES.filter(type => type !== dayType).map(type => ({
      value: () => copySchedule(type),
      label: `Copy to ${DAY_TYPE_LABELS[type]}`,
      icon: Copy,
    })),
    {
      value: () => exportScheduleCsv(editor.routeId, dayType, trips),
      label: 'Export as CSV',
      icon: FileSpreadsheet,
    },
    { value: deleteSchedule, label: 'Delete schedule', icon: Trash, isDestructive: true },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        aria-label="Schedule actions"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <OptionSheet
          title={scheduleName}
          subtitle={formatCount(trips.length, 'trip')}
          options={options}
          onSelect={runAction => runAction()}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'shift' && (
        <ShiftSheet
          trips={trips}
          onSubmit={shiftedTrips => {
            closeSheet();
            applyEdit({ trips: shiftedTrips });
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
