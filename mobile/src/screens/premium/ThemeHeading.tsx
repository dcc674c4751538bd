import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { sizes, spacing } from '../../theme/tokens';

export interface ThemeHeadingProps {
  name: string;
  detail: string;
  isLocked: boolean;
}

export function ThemeHeading({ name, detail, isLocked }: ThemeHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Text variant="rowTitle">{name}</Text>
        <Text variant="meta" color="textMuted">
          {detail}
        </Text>
      </View>
      {isLocked && <Icon icon={Lock} color="textMuted" size={sizes.smallIcon} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
