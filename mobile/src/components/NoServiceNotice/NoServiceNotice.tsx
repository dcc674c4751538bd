import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme/tokens';
import { Card } from '../Card/Card';
import { IconTile } from '../IconTile/IconTile';
import { Text } from '../Text/Text';

export interface NoServiceNoticeProps {
  title: string;
  /** The next service date, or the next step. */
  message: string;
  /** `padded` sits on the background, and `inset` on a surface. */
  variant?: 'padded' | 'inset';
}

export function NoServiceNotice({
  title,
  message,
  variant = 'padded',
}: NoServiceNoticeProps): ReactElement {
  const { isLargeText } = useWindowLayout();
  return (
    <Card accessible variant={variant} style={styles.card}>
      {!isLargeText && <IconTile icon={CalendarOff} tone="warning" />}
      <View style={styles.texts}>
        <Text variant="cardTitle">{title}</Text>
        <Text color="textSecondary">{message}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
