import { createStyles, RADIUS, SPACING } from '../../../../shared';

export const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.navy },
  bar: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  title: { flex: 1 },
  closeButton: { backgroundColor: colors.onNavyTrack },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gutter,
  },
  card: {
    padding: SPACING.gutter,
    paddingTop: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
