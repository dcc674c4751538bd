import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../Card/Card';

export interface ListGroupProps {
  children: ReactNode;
}

/** A card with dividers between a few rows. A virtualised list sets `ListRow.position` instead. */
export function ListGroup({ children }: ListGroupProps): ReactElement {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card variant="flush">
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.divider, { borderColor: colors.border }]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { borderTopWidth: 1 },
});
