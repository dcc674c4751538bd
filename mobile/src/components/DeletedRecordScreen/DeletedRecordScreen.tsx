import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { Screen } from '../Screen/Screen';
import { ScreenHeader } from '../ScreenHeader/ScreenHeader';

const CONTENT_BY_KIND = {
  route: {
    heading: 'Route',
    icon: RouteOff,
    message: 'If it was deleted in the last 30 days, you can restore it.',
  },
  stop: {
    heading: 'Stop',
    icon: MapPinOff,
    message: 'A stop is deleted when no route uses it. Restoring its route brings it back.',
  },
};

export interface DeletedRecordScreenProps {
  kind: 'route' | 'stop';
}

/** Replaces a detail screen whose record was deleted, or whose link holds an unknown id. */
export function DeletedRecordScreen({ kind }: DeletedRecordScreenProps): ReactElement {
  const navigation = useNavigation();
  const { heading, icon, message } = CONTENT_BY_KIND[kind];
  return (
    <Screen header={<ScreenHeader title={heading} leading="back" />}>
      <EmptyState icon={icon} title={`This ${kind} is no longer here`} message={message}>
        <Button label="Go back" onPress={navigation.goBack} />
        <Button
          label="Recently deleted"
          variant="outline"
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </EmptyState>
    </Screen>
  );
}
