import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

const MINOR_STREETS =
  'M-60 10H460M-60 122H460M-60 178H340M20 318H460M-60 384H460' +
  'M24 -60V460M150 -60V330M222 -60V460M356 110V460';
const MAJOR_STREETS = 'M-60 64H460M-60 252H460M88 -60V460M294 -60V460';
const WATER = 'M338 0C312 58 340 112 366 168C388 214 398 252 400 300V0Z';

/** Invented streets, parks and a shore. They are decoration, and show no real geography. */
export function StreetBackdrop(): ReactElement {
  const { land, park, water, road, highway } = useTheme().mapPalette;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
      <Rect width={400} height={400} fill={land} />
      <G transform="rotate(-9 200 200)">
        <Rect x={30} y={324} width={112} height={96} rx={18} fill={park} />
        <Rect x={30} y={184} width={52} height={60} rx={10} fill={park} />
        <Path d={MINOR_STREETS} stroke={road} strokeWidth={3} fill="none" />
        <Path d={MAJOR_STREETS} stroke={highway} strokeWidth={8} fill="none" />
      </G>
      <Path d={WATER} fill={water} />
    </Svg>
  );
}
