import type { ReactElement } from 'react';
import { ChipRow } from '../../components/ChipRow/ChipRow';
import { useWindowLayout } from '../../hooks/useWindowLayout';

const MAX_CHIP_COUNT = 6;

export interface DrawerChipsProps<Item> {
  items: readonly Item[];
  renderChip(item: Item): ReactElement;
}

/** Shortcuts to the first rows of the collapsed drawer. A tablet's panel shows the rows instead. */
export function DrawerChips<Item>({
  items,
  renderChip,
}: DrawerChipsProps<Item>): ReactElement | null {
  const { isTablet } = useWindowLayout();
  return isTablet ? null : <ChipRow>{items.slice(0, MAX_CHIP_COUNT).map(renderChip)}</ChipRow>;
}
