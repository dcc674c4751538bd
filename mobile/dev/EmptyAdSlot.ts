import type { AdSlotComponent } from '../src/services/adSlot';

export const EmptyAdSlot: AdSlotComponent = () => null;
