import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../shared';

export const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.gutter },
  sectionHeader: { paddingVertical: SPACING.gap },
  footer: { paddingTop: SPACING.gap },
});
