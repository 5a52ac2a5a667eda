import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { lightColors } from '../theme/colors';

export function Logo({ size }: { size: number }): ReactElement {
  const { primary, white, accent } = lightColors;
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={primary} />
      <Path
        d="M21 32 34 67 48 42 62 67 75 32"
        fill="none"
        stroke={white}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={21}
        cy={31}
        r={6.5}
        fill={primary}
        stroke={white}
        strokeWidth={5}
      />
      <Circle cx={75} cy={31} r={9} fill={accent} />
    </Svg>
  );
}
