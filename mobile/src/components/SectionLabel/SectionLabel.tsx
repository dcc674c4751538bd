import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Text } from '../Text/Text';

export interface SectionLabelProps {
  /** Written in sentence case, and shown in lower case. */
  children: string;
  /** `list` brings its own margins; `stack` relies on the gap of a scrolling `Screen`. */
  placement?: 'stack' | 'list';
}

export function SectionLabel({ children, placement = 'stack' }: SectionLabelProps): ReactElement {
  return (
    <Text
      role="heading"
      variant="meta"
      color="accentText"
      style={[styles.label, styles[placement]]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 6, letterSpacing: 0.4, textTransform: 'lowercase' },
  stack: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  list: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
