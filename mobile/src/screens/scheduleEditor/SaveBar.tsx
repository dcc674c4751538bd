import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button/Button';
import { FieldError } from '../../components/FieldError/FieldError';
import { Text } from '../../components/Text/Text';
import { formatCount, formatInteger, formatNameList } from '../../domain/format';
import type { DayType, Route } from '../../domain/model';
import type { SavePlan } from '../../domain/scheduleDraft';
import { getTrips } from '../../domain/trips';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { spacing } from '../../theme/tokens';
import { MergeModeControl } from './MergeModeControl';
import type { EditorProps } from './useScheduleEditor';

/** "Saves 9 weekday trips instead of 60. Deletes the weekend schedule." */
function describeSavePlan({ route, dayTypes }: SavePlan, savedRoute: Route): string {
  const countTrips = (dayType: DayType): number => getTrips(route, dayType).length;
  const savedItems = dayTypes
    .filter(dayType => countTrips(dayType) > 0)
    .map(dayType => {
      const savedCount = getTrips(savedRoute, dayType).length;
      const text = formatCount(countTrips(dayType), `${dayType} trip`);
      return countTrips(dayType) < savedCount
        ? `${text} instead of ${formatInteger(savedCount)}`
        : text;
    });
  const deletedItems = dayTypes
    .filter(dayType => countTrips(dayType) === 0)
    .map(dayType => `the ${dayType} schedule`);
  return [
    savedItems.length > 0 && `Saves ${formatNameList(savedItems)}.`,
    deletedItems.length > 0 && `Deletes ${formatNameList(deletedItems)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

interface SaveBarProps extends EditorProps {
  savedRoute: Route;
  onSave(): void;
}

/** States what the save button will write, across all day types. */
export function SaveBar({ editor, savedRoute, onSave }: SaveBarProps): ReactElement {
  const { generatorResult, savePlan } = editor;
  const isKeyboardVisible = useIsKeyboardVisible();
  const isPlanEmpty = savePlan.dayTypes.length === 0;
  const duplicateCount = generatorResult?.error ? 0 : (generatorResult?.duplicateCount ?? 0);
  const duplicateText =
    duplicateCount > 0 ? ` Skips ${formatCount(duplicateCount, 'duplicate')}.` : '';
  return (
    <>
      {/* With the keyboard open, a small phone needs this height for the focused field. */}
      {generatorResult && !isKeyboardVisible && <MergeModeControl editor={editor} />}
      {/* An error in the visible form is shown beside its field. */}
      {savePlan.error && !generatorResult?.error && <FieldError message={savePlan.error} />}
      {!savePlan.error && !isPlanEmpty && (
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.summary}
        >
          {describeSavePlan(savePlan, savedRoute) + duplicateText}
        </Text>
      )}
      <Button
        label={generatorResult ? 'Apply' : 'Save'}
        isDisabled={isPlanEmpty || Boolean(savePlan.error)}
        onPress={onSave}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: -spacing.xs },
});
