import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADIUS, SIZE, SPACING } from '../theme/theme';
import { createStyles, useTheme } from '../theme/theme.context';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';
import { Touchable } from './touchable.component';

const FOREGROUNDS = {
  primary: 'onPrimary',
  tinted: 'primaryText',
  outline: 'text',
  danger: 'white',
  dangerTinted: 'danger',
  link: 'primaryText',
  disabled: 'secondary',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Exclude<keyof typeof FOREGROUNDS, 'disabled'>;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLink = variant === 'link';
  const appearance = isDisabled ? 'disabled' : variant;
  const color = FOREGROUNDS[appearance];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[isLink ? 'link' : appearance], style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={isLink ? 18 : 20} />
      )}
      <AppText
        variant={isLink ? 'title' : 'subheading'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.primary },
  tinted: { backgroundColor: colors.primaryTint },
  outline: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  danger: { backgroundColor: colors.dangerSolid },
  dangerTinted: { backgroundColor: colors.dangerTint },
  link: {
    minHeight: SIZE.touch,
    paddingHorizontal: SPACING.xs,
    gap: SPACING.xs,
  },
  disabled: { backgroundColor: colors.border },
}));
