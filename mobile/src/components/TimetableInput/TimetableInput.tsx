import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, joinDetails } from '../../domain/format';
import type { TimetableInputState } from '../../hooks/useTimetableInput';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button/Button';
import { ButtonRow } from '../ButtonRow/ButtonRow';
import { FieldError } from '../FieldError/FieldError';
import { IconButton } from '../IconButton/IconButton';
import { IconTile } from '../IconTile/IconTile';
import { Text } from '../Text/Text';
import { TextField } from '../TextField/TextField';

/** A native text field lays out all of its text on each key press, so longer text is summarised. */
const MAX_EDITABLE_LENGTH = 5_000;
const PLACEHOLDER = 'Gate, Library, Depot\n7:05, 7:12, 7:20\n8:05, 8:12, 8:20';

export interface TimetableInputProps {
  input: TimetableInputState;
  onPickFile(): void;
}

/** The paste field and the file button, for use inside a `Card`. */
export function TimetableInput({ input, onPickFile }: TimetableInputProps): ReactElement {
  const { text, fileName, timetable, isParsing, fileError, setText } = input;
  // Editing the text would discard the corrections made to its cells.
  const isSummarized =
    fileName !== undefined || input.cellEdits !== undefined || text.length > MAX_EDITABLE_LENGTH;
  const summary =
    timetable?.orientation === undefined
      ? 'Not read'
      : joinDetails(
          formatCount(timetable.stopCount, 'stop'),
          formatCount(timetable.trips.length, 'trip'),
        );
  return (
    <>
      {isSummarized ? (
        <View style={styles.summary}>
          <IconTile icon={FileSpreadsheet} />
          <View style={styles.texts}>
            <Text variant="rowTitle" numberOfLines={2}>
              {fileName ?? 'Pasted timetable'}
            </Text>
            <Text variant="meta" color="textSecondary">
              {isParsing ? 'Reading…' : summary}
            </Text>
          </View>
          <IconButton icon={X} variant="muted" aria-label="Clear" onPress={() => setText('')} />
        </View>
      ) : (
        <TextField
          label="Paste cells from a spreadsheet"
          placeholder={PLACEHOLDER}
          variant="mono"
          multiline
          numberOfLines={5}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          value={text}
          onChangeText={setText}
        />
      )}
      {fileError && <FieldError message={fileError} />}
      <ButtonRow>
        <Button
          label={fileName ? 'Choose another file' : 'Choose a file'}
          icon={FileSpreadsheet}
          variant="outline"
          size="medium"
          onPress={onPickFile}
        />
        {!isSummarized && text !== '' && (
          <Button label="Clear" variant="outline" size="medium" onPress={() => setText('')} />
        )}
      </ButtonRow>
      {text === '' && (
        <Text variant="caption" color="textMuted">
          CSV or TSV, with stops in rows or in columns. Leave a cell empty to skip a stop.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
