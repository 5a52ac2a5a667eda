import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';

import { useAdapters } from '../../../../platform';
import { lightColors } from '../../../../shared';
import type { BusPose } from '../../hooks/bus-pose.hook';

export function BusMarker({ pose }: { pose: BusPose }): ReactElement {
  const { t } = useTranslation('driving');
  const { Marker } = useAdapters().map;
  return (
    <Marker
      coordinate={pose.center}
      heading={pose.heading}
      appearanceKey="bus"
      accessibilityLabel={t('map.bus')}
      zIndex={10}
    >
      <Svg width={64} height={64} viewBox="0 0 64 64">
        <Circle
          cx={32}
          cy={32}
          r={32}
          fill={lightColors.routeLine}
          opacity={0.22}
        />
        <Circle cx={32} cy={32} r={21} fill={lightColors.white} />
        <Path d="M32 19l9.5 25L32 38.5 22.5 44z" fill={lightColors.primary} />
      </Svg>
    </Marker>
  );
}
