export interface RouteColor {
  name: string;
  hex: string;
}

export const FREE_ROUTE_COLORS = [
  { name: 'Blue', hex: '#1f5fd6' },
  { name: 'Green', hex: '#0a7f58' },
  { name: 'Orange', hex: '#c9401b' },
  { name: 'Purple', hex: '#7a3fc9' },
  { name: 'Teal', hex: '#0b7a85' },
  { name: 'Magenta', hex: '#b0246b' },
  { name: 'Brown', hex: '#8a5a00' },
] as const satisfies readonly RouteColor[];

/** Returns the first of the free colours that occur least often in `usedColors`. */
export function suggestRouteColor(usedColors: readonly string[]): string {
  const countUses = (hex: string): number => usedColors.filter(color => color === hex).length;
  return FREE_ROUTE_COLORS.map(color => color.hex).reduce((best, hex) =>
    countUses(hex) < countUses(best) ? hex : best,
  );
}
