import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { BackButton } from '../BackButton/BackButton';
import { Text } from '../Text/Text';
import { Title } from '../Title/Title';

/** A longer title uses the smaller heading, so that a stop's name fits between the buttons. */
const MAX_LARGE_TITLE_LENGTH = 17;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  leading?: 'back' | 'close';
  /** Defaults to going back in the stack. */
  onLeadingPress?(): void;
  /** Icon buttons, or a medium `Button`. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  onLeadingPress,
  actions,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading && <BackButton variant={leading} onPress={onLeadingPress} />}
      <View style={styles.titles}>
        <Title
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'sheetTitle' : 'screenTitle'}
          numberOfLines={2}
        >
          {title}
        </Title>
        {subtitle ? (
          <Text variant="meta" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + spacing.md + spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg + 2,
  },
  titles: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
