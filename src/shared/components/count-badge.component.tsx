import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '../theme/theme';
import { createStyles } from '../theme/theme.context';
import { AppText } from './app-text.component';

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({
  count,
  style,
}: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <AppText
        variant="caption"
        weight="bold"
        color="white"
        maxFontSizeMultiplier={1.15}
      >
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 19,
    height: 19,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.dangerSolid,
  },
}));
