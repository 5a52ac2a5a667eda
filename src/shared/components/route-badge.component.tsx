import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getReadableColor } from '../theme/contrast.util';
import { RADIUS, SPACING } from '../theme/theme';
import { AppText } from './app-text.component';

export function RouteBadge({
  route,
}: {
  route: { code: string; color: string };
}): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: route.color }]}>
      <AppText
        variant="title"
        weight="bold"
        color={getReadableColor(route.color)}
        numberOfLines={1}
      >
        {route.code}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 46,
    maxWidth: 96,
    minHeight: 31,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.badge,
  },
});
