import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { ButtonDensityContext } from './ButtonDensityContext';

/** The window width from which three compact buttons fit on one row with their icons. */
const MIN_ICON_WINDOW_WIDTH = 370;

export interface ButtonRowProps {
  /** Keeps three medium buttons with short labels on one row, on the narrowest phone too. */
  isCompact?: boolean;
  children: ReactNode;
}

/** Buttons that share one row, and wrap to further rows when their labels do not fit. */
export function ButtonRow({ isCompact = false, children }: ButtonRowProps): ReactElement {
  const { width } = useWindowDimensions();
  const compactDensity = width >= MIN_ICON_WINDOW_WIDTH ? 'compact' : 'textOnly';
  return (
    <ButtonDensityContext value={isCompact ? compactDensity : 'regular'}>
      <View style={styles.row}>
        {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
      </View>
    </ButtonDensityContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, justifyContent: 'center', minWidth: '30%', maxWidth: '100%' },
});
