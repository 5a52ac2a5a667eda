import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADIUS } from '../theme/theme';
import { useTheme } from '../theme/theme.context';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: put the same figure in text beside it. */
export function ProgressBar({
  fraction,
  color = 'primary',
  trackColor = 'border',
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const width = `${Math.min(Math.max(fraction, 0), 1) * 100}%` as const;
  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors[trackColor] }, style]}
    >
      <View style={{ width, backgroundColor: colors[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
});
