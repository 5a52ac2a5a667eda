import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADIUS, SIZE } from '../theme/theme';
import { createStyles } from '../theme/theme.context';
import { CountBadge } from './count-badge.component';
import { Icon, type IconName } from './icon.component';
import { Touchable } from './touchable.component';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `floating` is for buttons over a map. */
  variant?: 'plain' | 'outline' | 'filled' | 'tinted' | 'floating';
  color?: ColorName;
  size?: number;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'tinted' ? 'primaryText' : 'text',
  size = SIZE.touch,
  badgeCount = 0,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.plain,
        styles[variant],
        { width: size, height: size },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={color} size={23} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  plain: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  outline: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  filled: { backgroundColor: colors.fill },
  tinted: { backgroundColor: colors.primaryTint },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -2, end: -2 },
}));
