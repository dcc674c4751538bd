import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RadioCard } from '../../components/RadioCard/RadioCard';
import { Text } from '../../components/Text/Text';
import { joinDetails } from '../../domain/format';
import { formatPricePerMonth, getYearlySavingPercent } from '../../domain/planPrices';
import type { PlanId, Product } from '../../services/billing';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const PLAN_TEXTS: Record<PlanId, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'a month' },
  yearly: { name: 'Yearly', period: 'a year' },
};
/** The height of a plan's card at the default text size. */
const SKELETON_HEIGHT = 70;

export interface PlanPickerProps {
  monthly: Product;
  yearly: Product;
  selectedPlanId: PlanId;
  isDisabled: boolean;
  onSelect(planId: PlanId): void;
}

/** "$14.99 a year". */
export function formatPlanPrice({ displayPrice, planId }: Product): string {
  return `${displayPrice} ${PLAN_TEXTS[planId].period}`;
}

export function PlanPicker({
  monthly,
  yearly,
  selectedPlanId,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactElement {
  const savingPercent = getYearlySavingPercent(yearly, monthly);
  const details: Record<PlanId, string> = {
    monthly: 'billed every month',
    yearly: joinDetails(
      `${formatPricePerMonth(yearly)} a month`,
      savingPercent > 0 && `save ${savingPercent}%`,
    ),
  };
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {[yearly, monthly].map(product => {
        const { planId, displayPrice } = product;
        const { name } = PLAN_TEXTS[planId];
        return (
          <RadioCard
            key={planId}
            aria-label={`${name}, ${formatPlanPrice(product)}, ${details[planId]}`}
            isSelected={planId === selectedPlanId}
            isDisabled={isDisabled}
            onSelect={() => onSelect(planId)}
          >
            <View style={styles.heading}>
              <Text variant="rowTitle">{name}</Text>
              <Text variant="cardTitle">{displayPrice}</Text>
            </View>
            <Text variant="meta" color="textMuted">
              {details[planId]}
            </Text>
          </RadioCard>
        );
      })}
    </View>
  );
}

/** Has the size of the picker, so that nothing moves when the prices arrive. */
export function PlanPickerSkeleton(): ReactElement {
  const { colors } = useTheme();
  const barStyle = [styles.bar, { backgroundColor: colors.border }];
  return (
    <View aria-hidden style={styles.plans}>
      {Object.keys(PLAN_TEXTS).map(planId => (
        <View key={planId} style={[styles.skeleton, { backgroundColor: colors.surface }]}>
          <View style={[barStyle, styles.shortBar]} />
          <View style={barStyle} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  skeleton: {
    height: SKELETON_HEIGHT,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  bar: { width: '55%', height: spacing.md, borderRadius: radii.pill },
  shortBar: { width: '25%' },
});
