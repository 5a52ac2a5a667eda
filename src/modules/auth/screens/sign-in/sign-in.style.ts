import { createStyles, RADIUS, SIZE, SPACING } from '../../../../shared';

export const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: SPACING.gutter,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  language: {
    minHeight: SIZE.touch,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gutter,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  brand: { flexGrow: 1, maxHeight: 250 },
  name: { marginTop: SPACING.gap },
  submit: { marginTop: SPACING.sm },
  version: { marginTop: 'auto' },
}));
