import type { ComponentType } from 'react';

export interface AdSlotProps {
  onOpenPaywall(): void;
}

/** The banner for free users. It fills its parent, whose height is fixed, or renders nothing. */
export type AdSlotComponent = ComponentType<AdSlotProps>;
