import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { ListRow } from '../../components/ListRow/ListRow';
import { describeEntitlement } from '../../domain/entitlement';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/tokens';
import { useManageSubscription } from './useManageSubscription';

const TITLE = 'You have Premium';

export function SubscribedPanel(): ReactElement {
  const navigation = useNavigation();
  const manageSubscription = useManageSubscription();
  const status = describeEntitlement(useSettings(), useNow());
  useAnnouncement(TITLE);
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={BadgeCheck} />}
          title={TITLE}
          titleVariant="cardTitle"
          description="Thank you for supporting Timepoint."
          subtitle={status}
        />
      </ListGroup>
      <View style={styles.actions}>
        <Button label="Done" onPress={navigation.goBack} />
        <Button
          label="Manage subscription"
          variant="plain"
          size="medium"
          onPress={manageSubscription}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginTop: spacing.xs },
});
