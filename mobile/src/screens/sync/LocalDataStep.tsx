import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { RadioCard } from '../../components/RadioCard/RadioCard';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { Text } from '../../components/Text/Text';
import { formatCount } from '../../domain/format';
import { useNetwork } from '../../hooks/useNetwork';
import { DELETED_ROUTE_RETENTION_DAYS } from '../../store/deletedRoutesStore';
import type { LocalDataChoice } from '../../tasks/sync/planAccountChange';
import { spacing } from '../../theme/tokens';
import { useRequest } from './useRequest';

const OPTIONS: readonly { value: LocalDataChoice; title: string; description: string }[] = [
  {
    value: 'merge',
    title: 'Merge',
    description:
      'Add this device’s routes, holidays and favourites to the account. You’ll have both sets.',
  },
  {
    value: 'replace',
    title: 'Replace',
    description: `Remove them from this device and show only the account’s. The routes wait in Recently deleted for ${DELETED_ROUTE_RETENTION_DAYS} days.`,
  },
];

export interface LocalDataStepProps {
  email: string;
  previousEmail: string;
  onChoose(choice: LocalDataChoice): Promise<void>;
}

/** Asks what happens to this device's routes when it signs in to another account. */
export function LocalDataStep({
  email,
  previousEmail,
  onChoose,
}: LocalDataStepProps): ReactElement {
  const { routes } = useNetwork();
  const { isRunning, failure, runRequest } = useRequest();
  const [choice, setChoice] = useState<LocalDataChoice>('merge');
  const contents = routes.size > 0 ? formatCount(routes.size, 'route') : 'holidays';
  const origin = previousEmail === email ? 'an earlier account with this address' : previousEmail;

  return (
    <Screen
      header={<ScreenHeader title="Another account" subtitle={email} leading="close" />}
      footer={
        <Button
          label={choice === 'merge' ? 'Merge and sync' : 'Replace and sync'}
          variant={choice === 'merge' ? 'primary' : 'danger'}
          isLoading={isRunning}
          onPress={() => runRequest(() => onChoose(choice))}
        />
      }
    >
      {failure && <Banner variant="danger" {...failure} />}
      <Text color="textSecondary" style={styles.question}>
        This device has {contents} from <Text variant="bodyStrong">{origin}</Text>.
      </Text>
      <View role="radiogroup" aria-label="This device’s data" style={styles.options}>
        {OPTIONS.map(({ value, title, description }) => (
          <RadioCard
            key={value}
            aria-label={`${title}. ${description}`}
            isSelected={value === choice}
            onSelect={() => setChoice(value)}
          >
            <Text variant="cardTitle">{title}</Text>
            <Text color="textSecondary">{description}</Text>
          </RadioCard>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: spacing.xs },
  options: { gap: spacing.md },
});
