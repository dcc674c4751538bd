import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { BackButton } from '../BackButton/BackButton';
import { Subtitle } from '../Subtitle/Subtitle';
import { Title } from '../Title/Title';

/** A longer title uses the smaller heading, so that a stop's name fits between the buttons. */
const MAX_LARGE_TITLE_LENGTHS = { regular: 17, narrow: 12 };
/** In points at the default text size. */
const MIN_REGULAR_WINDOW_WIDTH = 360;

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
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_REGULAR_WINDOW_WIDTH;
  const maxLength = MAX_LARGE_TITLE_LENGTHS[isNarrow ? 'narrow' : 'regular'];
  return (
    <View style={styles.header}>
      {leading && <BackButton variant={leading} onPress={onLeadingPress} />}
      <View style={styles.titles}>
        <Title variant={title.length > maxLength ? 'sheetTitle' : 'screenTitle'} numberOfLines={2}>
          {title}
        </Title>
        <Subtitle numberOfLines={2}>{subtitle}</Subtitle>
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
