import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sizes } from '../../theme/tokens';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';

export interface FieldErrorProps {
  message: string;
}

/** An inline error. Use it directly under a `FieldRow`, whose fields then set `isInvalid`. */
export function FieldError({ message }: FieldErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.error}>
      <View style={styles.icon}>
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
  icon: { paddingTop: 1 },
  message: { flex: 1 },
});
