import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

export interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons that share one row, and wrap to further rows when their labels do not fit. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
