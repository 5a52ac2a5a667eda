import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONE_COLORS, type Tone } from '../theme/colors';
import { RADIUS, SIZE } from '../theme/theme';
import { createStyles, useTheme } from '../theme/theme.context';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';
import { Touchable } from './touchable.component';

interface BannerProps {
  text: string;
  icon: IconName;
  tone?: Tone;
  /** Replaces the chevron of a pressable banner. */
  actionLabel?: string;
  onPress?(): void;
}

export function Banner({
  text,
  icon,
  tone = 'warning',
  actionLabel,
  onPress,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const style = [
    styles.banner,
    tone !== 'warning' && {
      backgroundColor: colors[background],
      borderColor: colors[background],
    },
  ];
  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <AppText variant="label" color={foreground} style={styles.text}>
        {text}
      </AppText>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="alert" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-live="polite" onPress={() => onPress()} style={style}>
      {content}
      {actionLabel ? (
        <AppText variant="label" color={foreground} style={styles.action}>
          {actionLabel}
        </AppText>
      ) : (
        <Icon name="chevron-forward" color={foreground} size={18} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.bannerBorder,
    backgroundColor: colors.bannerSurface,
  },
  text: { flex: 1 },
  action: { textDecorationLine: 'underline' },
}));
