import type { ReactElement } from 'react';
import { PremiumBanner } from '../../src/components/PremiumBanner/PremiumBanner';
import type { AdSlotProps } from '../../src/services/adSlot';
import { EmptyAdSlot } from '../EmptyAdSlot';
import { useSwitches } from '../switches';

export function AdSlot(props: AdSlotProps): ReactElement {
  const isEmpty = useSwitches(switches => switches.isAdSlotEmpty);
  return isEmpty ? <EmptyAdSlot {...props} /> : <PremiumBanner {...props} />;
}
