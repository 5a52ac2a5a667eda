import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '../theme/theme';

interface StackProps extends ViewProps {
  gap?: number;
  flex?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({
  gap = SPACING.gap,
  flex,
  align,
  justify,
  style,
  ...props
}: StackProps): ReactElement {
  const layout = { gap, flex, alignItems: align, justifyContent: justify };
  return <View style={[layout, style]} {...props} />;
}

const ROW_STYLE: ViewStyle = { flexDirection: 'row' };

export function Row({ style, ...props }: StackProps): ReactElement {
  return <Column align="center" style={[ROW_STYLE, style]} {...props} />;
}
