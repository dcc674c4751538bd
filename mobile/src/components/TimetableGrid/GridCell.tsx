import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable } from '../Pressable/Pressable';

interface GridCellProps {
  'aria-label': string;
  onPress?(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One element for screen readers: a button with `onPress`, otherwise static text. */
export function GridCell({ onPress, style, ...props }: GridCellProps): ReactElement {
  return onPress ? (
    <Pressable {...props} feedback="fade" onPress={onPress} style={[styles.cell, style]} />
  ) : (
    <View {...props} accessible style={[styles.cell, style]} />
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
});
