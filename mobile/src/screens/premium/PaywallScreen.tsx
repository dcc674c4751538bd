import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BackButton } from '../../components/BackButton/BackButton';
import { Button } from '../../components/Button/Button';
import { Screen } from '../../components/Screen/Screen';
import { Title } from '../../components/Title/Title';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsPremium } from '../../hooks/useIsPremium';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { BenefitList } from './BenefitList';
import { PaywallHero } from './PaywallHero';
import { PurchasePanel } from './PurchasePanel';
import { SubscribedPanel } from './SubscribedPanel';

const LINKED_SCREENS = ['Terms', 'Privacy'] as const;

export function PaywallScreen({ navigation }: StackScreenProps<'Paywall'>): ReactElement {
  const isPremium = useIsPremium();
  const bottomInset = useBottomInset();
  return (
    <Screen layout="fixed">
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}>
        <View style={styles.close}>
          <BackButton variant="close" />
        </View>
        <PaywallHero />
        <Title style={styles.title}>Timepoint Premium</Title>
        <BenefitList />
        {isPremium ? <SubscribedPanel /> : <PurchasePanel />}
        <View style={styles.links}>
          {LINKED_SCREENS.map(name => (
            <Button
              key={name}
              label={name}
              variant="plain"
              size="medium"
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: {
    position: 'absolute',
    zIndex: 1,
    top: spacing.lg + spacing.xs,
    left: spacing.lg + spacing.md,
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
  links: { flexDirection: 'row', justifyContent: 'center', marginTop: -spacing.md },
});
