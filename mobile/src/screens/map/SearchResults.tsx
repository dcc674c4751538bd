import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { Text } from '../../components/Text/Text';
import { formatInteger } from '../../domain/format';
import { searchNetwork } from '../../domain/mapContent';
import type { Network } from '../../domain/network';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { MapActions } from './mapActions';
import { RouteRow, StopRow } from './MapRows';

const EMPTY_TITLE = 'Nothing found';

export interface SearchResultsProps {
  network: Network;
  query: string;
  actions: MapActions;
}

/** Covers the map under the search field on phones, and the side panel on tablets. */
export function SearchResults({ network, query, actions }: SearchResultsProps): ReactElement {
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const { isTablet } = useWindowLayout();
  const contentStyle = useListContentStyle();
  const { routes, stops, omittedCount } = useMemo(
    () => searchNetwork(network, query),
    [network, query],
  );
  const isEmpty = routes.length + stops.length === 0;
  useAnnouncement(isEmpty ? EMPTY_TITLE : undefined);

  const frameStyle = isTablet
    ? [styles.panel, { paddingTop: insets.top }]
    : [
        styles.sheet,
        { top: insets.top + 2 * spacing.md + sizes.control, boxShadow: shadows.dragged },
      ];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[frameStyle, { backgroundColor: colors.background }]}
    >
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
      >
        {isEmpty && (
          <EmptyState
            icon={SearchX}
            title={EMPTY_TITLE}
            message="None of your stops or routes has that name. Try fewer letters."
            style={styles.emptyState}
          />
        )}
        {routes.length > 0 && (
          <>
            <SectionLabel>Routes</SectionLabel>
            <ListGroup>
              {routes.map(route => (
                <RouteRow
                  key={route.id}
                  network={network}
                  route={route}
                  onSelect={() => actions.selectRoute(route)}
                  onOpen={() => actions.openRoute(route.id)}
                />
              ))}
            </ListGroup>
          </>
        )}
        {stops.length > 0 && (
          <>
            <SectionLabel>Stops</SectionLabel>
            <ListGroup>
              {stops.map(stop => (
                <StopRow
                  key={stop.id}
                  network={network}
                  stop={stop}
                  onSelect={() => actions.selectStop(stop)}
                  onOpen={() => actions.openStop(stop.id)}
                />
              ))}
            </ListGroup>
          </>
        )}
        {omittedCount > 0 && (
          <Text variant="caption" color="textSecondary" align="center">
            {`${formatInteger(omittedCount)} more. Keep typing to narrow the search.`}
          </Text>
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  panel: { position: 'absolute', top: 0, left: 0, bottom: 0, width: sizes.mapPanel },
  content: { gap: spacing.md, paddingTop: spacing.lg },
  emptyState: { flexGrow: 0 },
});
