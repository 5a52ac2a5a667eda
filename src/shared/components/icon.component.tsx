import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme.context';

export type IconName = IoniconsIconName;

const MIRRORED_ICON_PATTERN =
  /^((chevron|arrow)-(back|forward)|send|log-|enter|exit)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative. Icons that point along the reading direction are mirrored in Arabic. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const { colors, isRtl } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isRtl && MIRRORED_ICON_PATTERN.test(name) && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
