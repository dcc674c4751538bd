import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { getRowPosition } from '../../components/ListRow/rowPosition';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { Text } from '../../components/Text/Text';
import { VirtualList } from '../../components/VirtualList/VirtualList';
import { formatCount } from '../../domain/format';
import { findOffsetsError } from '../../domain/generator';
import { setStopOffset, toggleStopSkipped, toOffsets } from '../../domain/stopOffsets';
import { findDecreasingIndex } from '../../domain/trips';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { spacing } from '../../theme/tokens';
import { OffsetRow } from './OffsetRow';
import type { EditorProps } from './useScheduleEditor';

/** A longer route starts with `COLLAPSED_ROW_COUNT` rows, so that the preview stays near. */
const MAX_EXPANDED_STOP_COUNT = 10;
const COLLAPSED_ROW_COUNT = 5;

interface OffsetListProps extends EditorProps {
  /** Without it, the list has only `header` and `footer`. */
  title?: string;
  header: ReactNode;
  footer: ReactNode;
}

/** The editor's scrolling content: one virtualised row per stop, between `header` and `footer`. */
export function OffsetList({ editor, title, header, footer }: OffsetListProps): ReactElement {
  const { stopNames, updateForm } = editor;
  const { stopOffsets } = editor.form;
  const contentStyle = useListContentStyle({ hasFooter: true });
  const [isExpanded, setIsExpanded] = useState(false);

  const offsets = toOffsets(stopOffsets);
  const startIndex = offsets.findIndex(offset => offset !== null);
  const error = findOffsetsError(offsets);
  const errorIndex = Math.max(0, findDecreasingIndex(offsets));
  const isShown = title !== undefined;
  const isCollapsible = isShown && stopNames.length > MAX_EXPANDED_STOP_COUNT;
  const rowCount =
    isCollapsible && !isExpanded ? Math.max(COLLAPSED_ROW_COUNT, errorIndex + 1) : stopNames.length;

  return (
    <VirtualList
      data={isShown ? stopNames.slice(0, rowCount) : []}
      renderItem={({ item: stopName, index }) => (
        <OffsetRow
          // A recycled row must not pass a focused input on to another stop.
          key={index}
          stopName={stopName}
          offset={offsets[index] ?? null}
          isStart={index === startIndex}
          position={getRowPosition(index, rowCount)}
          error={index === errorIndex ? error : undefined}
          onChange={value => updateForm({ stopOffsets: setStopOffset(stopOffsets, index, value) })}
          onToggleSkipped={() => updateForm({ stopOffsets: toggleStopSkipped(stopOffsets, index) })}
        />
      )}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <>
          <View style={styles.stack}>{header}</View>
          {isShown && <SectionLabel placement="list">{title}</SectionLabel>}
        </>
      }
      ListFooterComponent={
        <View style={[styles.stack, styles.footer]}>
          {isShown && (
            <Text variant="caption" color="textMuted" style={styles.hint}>
              Later stops move with the one you change. Tap a stop to skip it.
            </Text>
          )}
          {isCollapsible && (
            <Button
              label={
                isExpanded
                  ? 'Show fewer stops'
                  : `Show all ${formatCount(stopNames.length, 'stop')}`
              }
              icon={isExpanded ? ChevronUp : ChevronDown}
              variant="outline"
              size="medium"
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  footer: { paddingTop: spacing.sm },
  hint: { paddingHorizontal: 6 },
});
