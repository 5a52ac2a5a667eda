import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../shared';

export const styles = StyleSheet.create({
  pinned: {
    flexShrink: 1,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gap,
  },
});
