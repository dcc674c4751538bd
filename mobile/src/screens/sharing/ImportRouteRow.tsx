import Equal from 'lucide-react-native/icons/equal';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { Icon } from '../../components/Icon/Icon';
import { ListRow } from '../../components/ListRow/ListRow';
import type { RowPosition } from '../../components/ListRow/rowPosition';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import { Tag } from '../../components/Tag/Tag';
import { MAX_FONT_SCALE, Text } from '../../components/Text/Text';
import { toIsoDate } from '../../domain/dates';
import type { RoutePreview } from '../../domain/exportFile/importPreview';
import { joinDetails } from '../../domain/format';
import type { Network } from '../../domain/network';
import { useSettings } from '../../hooks/useSettings';
import { useServices } from '../../services/ServicesContext';
import { sizes, spacing, typography } from '../../theme/tokens';
import { describeChange, type ChangeLine } from './changeLines';
import { describeCalendar, formatRouteSummary } from './routeText';

/** Below this window width, "You have this" would leave the name too little room. */
const MIN_INLINE_TAG_WIDTH = 360;

export interface ImportRouteRowProps {
  preview: RoutePreview;
  stops: Network['stops'];
  /** Set when another route in the file has the same name. */
  direction: string | undefined;
  position: RowPosition;
}

export function ImportRouteRow({
  preview,
  stops,
  direction,
  position,
}: ImportRouteRowProps): ReactElement {
  const { use24h } = useSettings();
  const { route, isNew, changes, isOlder } = preview;
  const subtitle = formatRouteSummary(route, direction);
  const today = toIsoDate(useServices().clock.getNow());
  const description = joinDetails(direction, describeCalendar(route, today));
  const status = isNew ? 'New' : 'You have this';
  const tag = <Tag label={status} tone={isNew ? 'accent' : 'warning'} />;
  const isTagInline = useWindowDimensions().width >= MIN_INLINE_TAG_WIDTH || isNew;
  return (
    <ListRow
      title={route.name}
      description={description}
      subtitle={subtitle}
      aria-label={[route.name, description, subtitle, status].filter(Boolean).join(', ')}
      position={position}
      leading={<RouteBadge route={route} />}
      trailing={isTagInline && tag}
    >
      {(!isNew || changes.length > 0) && (
        <Card variant="inset">
          {!isTagInline && (
            <View aria-hidden style={styles.tag}>
              {tag}
            </View>
          )}
          {isOlder && <ChangeRow icon={History} text="Older than your version" color="warning" />}
          {changes.length === 0 && (
            <ChangeRow icon={Equal} text="Same as yours" color="textSecondary" />
          )}
          {changes.map((change, index) => (
            <ChangeRow key={index} {...describeChange(change, stops, use24h)} />
          ))}
        </Card>
      )}
    </ListRow>
  );
}

interface ChangeRowProps extends ChangeLine {
  color?: 'text' | 'textSecondary' | 'warning';
}

function ChangeRow({ icon, text, color = 'text' }: ChangeRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const lineHeight = typography.body.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.change}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={icon} color={color} size={sizes.smallIcon} />
      </View>
      <Text color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start' },
  change: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  text: { flex: 1, minWidth: 0 },
});
