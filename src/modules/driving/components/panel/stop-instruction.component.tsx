import type { ReactElement } from 'react';

import {
  AppText,
  createStyles,
  Icon,
  RADIUS,
  Row,
  SPACING,
} from '../../../../shared';

export function StopInstruction({
  text,
}: {
  text?: string | null;
}): ReactElement | null {
  const styles = useStyles();
  return text ? (
    <Row gap={10} style={styles.instruction}>
      <Icon name="information-circle" color="primary" />
      <AppText isUserText style={styles.text}>
        {text}
      </AppText>
    </Row>
  ) : null;
}

const useStyles = createStyles(({ colors }) => ({
  instruction: {
    paddingHorizontal: SPACING.gap,
    paddingVertical: 9,
    borderRadius: RADIUS.card - 2,
    backgroundColor: colors.fill,
  },
  text: { flexShrink: 1 },
}));
