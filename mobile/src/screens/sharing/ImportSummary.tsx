import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { NetworkDrawing } from '../../components/NetworkDrawing/NetworkDrawing';
import { Text } from '../../components/Text/Text';
import type { ImportContent } from '../../domain/exportFile/read';
import { formatCount, formatInteger } from '../../domain/format';
import { getRouteStops } from '../../domain/network';
import { spacing } from '../../theme/tokens';

const DRAWING_PADDING = { top: 12, right: 16, bottom: 12, left: 16 };

export interface ImportSummaryProps {
  content: ImportContent;
  tripCount: number;
}

/** A drawing of the file's routes, above its counts. */
export function ImportSummary({ content, tripCount }: ImportSummaryProps): ReactElement {
  const paths = useMemo(
    () =>
      content.routes.map(route => ({
        id: route.id,
        color: route.color,
        coordinates: getRouteStops(content.stops, route),
      })),
    [content],
  );
  return (
    <Card variant="flush">
      {content.stops.size > 0 && (
        <NetworkDrawing paths={paths} padding={DRAWING_PADDING} style={styles.drawing} />
      )}
      <View style={styles.counts}>
        <Count count={content.routes.length} noun="route" />
        <Count count={content.stops.size} noun="stop" />
        <Count count={tripCount} noun="trip" />
      </View>
    </Card>
  );
}

function Count({ count, noun }: { count: number; noun: string }): ReactElement {
  return (
    <View accessible aria-label={formatCount(count, noun)} style={styles.count}>
      <Text variant="sheetTitle">{formatInteger(count)}</Text>
      <Text variant="meta" color="textMuted">
        {count === 1 ? noun : `${noun}s`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { height: 160 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  count: { flexGrow: 1 },
});
