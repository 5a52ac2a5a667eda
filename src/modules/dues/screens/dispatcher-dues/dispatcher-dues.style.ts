import { StyleSheet } from 'react-native';

import { SIZE, SPACING } from '../../../../shared';

export const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  spinner: { width: SIZE.touch },
});
