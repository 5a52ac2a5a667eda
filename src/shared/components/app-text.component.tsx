import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { detectDirection } from '../format/typed-text.util';
import type { ColorName } from '../theme/colors';
import {
  FONT_FAMILIES,
  type FontWeight,
  type TextVariant,
} from '../theme/theme';
import { useTheme } from '../theme/theme.context';

export const MAX_FONT_SCALE = 1.5;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'start' | 'center' | 'end';
  /** Text that a person typed: it runs in the direction of its own first letter. */
  isUserText?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align = 'start',
  isUserText,
  style,
  ...props
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const ownDirection = isUserText && detectDirection(String(props.children));
  const textStyle: TextStyle = {
    ...theme.text[variant],
    ...(weight && { fontFamily: FONT_FAMILIES[weight] }),
    color: theme.colors[color],
    textAlign: align,
    writingDirection: ownDirection || (theme.isRtl ? 'rtl' : 'ltr'),
  };
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyle, style]}
      {...props}
    />
  );
}
