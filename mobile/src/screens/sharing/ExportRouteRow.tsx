import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { ListRow } from '../../components/ListRow/ListRow';
import type { RowPosition } from '../../components/ListRow/rowPosition';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import type { Route } from '../../domain/model';
import { radii, sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatRouteSummary } from './routeText';

export interface ExportRouteRowProps {
  route: Route;
  /** Set when another route has the same name. */
  direction: string | undefined;
  position: RowPosition;
  isSelected: boolean;
  onToggle(): void;
}

export function ExportRouteRow({
  route,
  direction,
  position,
  isSelected,
  onToggle,
}: ExportRouteRowProps): ReactElement {
  const { colors } = useTheme();
  const markStyle = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.inactive };
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      isNamedByContent
      title={route.name}
      description={direction}
      subtitle={formatRouteSummary(route, direction)}
      position={position}
      // At large text sizes, `trailing` would move the mark under the text.
      leading={
        <>
          <View style={[styles.mark, markStyle]}>
            {isSelected && <Icon icon={Check} color="onAccent" size={sizes.smallIcon} />}
          </View>
          <RouteBadge route={route} />
        </>
      }
      onPress={onToggle}
    />
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
