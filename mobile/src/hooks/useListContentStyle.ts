import { useMemo } from 'react';
import { spacing } from '../theme/tokens';
import { useBottomInset } from './useBottomInset';

export interface ListContentStyle {
  paddingTop: number;
  paddingHorizontal: number;
  paddingBottom: number;
}

/** Returns the `contentContainerStyle` of a list that fills a `Screen` with the fixed layout. */
export function useListContentStyle({ hasFooter = false } = {}): ListContentStyle {
  const bottomInset = useBottomInset();
  return useMemo(
    () => ({
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.lg + (hasFooter ? 0 : bottomInset),
    }),
    [bottomInset, hasFooter],
  );
}
