import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme/tokens';

const DEFAULT_MIN_FIELD_WIDTH = 96;

export interface FieldRowProps {
  /** At the default text size. Narrower fields wrap instead. */
  minFieldWidth?: number;
  children: ReactNode;
}

/** Fields of equal width, which wrap on a narrow screen and at large text sizes. */
export function FieldRow({
  minFieldWidth = DEFAULT_MIN_FIELD_WIDTH,
  children,
}: FieldRowProps): ReactElement {
  const { fontScale } = useWindowLayout();
  const cellStyle = [styles.cell, { flexBasis: minFieldWidth * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
