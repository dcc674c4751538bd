import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sizes, typography } from '../../theme/tokens';
import { Icon } from '../Icon/Icon';
import { MAX_FONT_SCALE, Text } from '../Text/Text';

export interface FieldErrorProps {
  message: string;
}

/** An inline error. Use it directly under a `FieldRow`, whose fields then set `isInvalid`. */
export function FieldError({ message }: FieldErrorProps): ReactElement {
  const { fontScale } = useWindowLayout();
  const lineHeight = typography.caption.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.error}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={CircleAlert} color="danger" size={sizes.smallIcon} />
      </View>
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
});
