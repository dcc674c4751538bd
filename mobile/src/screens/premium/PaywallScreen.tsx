import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useIsPremium } from '../../hooks/useIsPremium';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { BenefitList } from './BenefitList';
import { PaywallHero } from './PaywallHero';
import { PurchasePanel } from './PurchasePanel';
import { SubscribedPanel } from './SubscribedPanel';

const LINKED_SCREENS = ['Terms', 'Privacy'] as const;
/** In points at the default text size. In a shorter window, the hero would push the plans out of view. */
const MIN_HERO_WINDOW_HEIGHT = 740;

export function PaywallScreen({ navigation }: StackScreenProps<'Paywall'>): ReactElement {
  const isPremium = useIsPremium();
  const { height, fontScale } = useWindowDimensions();
  return (
    <Screen header={<ScreenHeader title="Timepoint Premium" leading="close" />}>
      {height / fontScale >= MIN_HERO_WINDOW_HEIGHT && <PaywallHero />}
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center', marginVertical: -spacing.md },
});
