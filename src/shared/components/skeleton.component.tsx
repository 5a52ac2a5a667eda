import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SIZE, SPACING } from '../theme/theme';
import { createStyles } from '../theme/theme.context';
import { ListGroup } from './card.component';
import { Column, Row } from './stack.component';

interface SkeletonProps {
  /** Height of a summary card above the rows. Omit for a plain list. */
  cardHeight?: number;
  rowCount?: number;
}

export function Skeleton({
  cardHeight,
  rowCount = 4,
}: SkeletonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(
    () => ({ opacity: opacity.get() }),
    [opacity],
  );
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.container, pulseStyle]}
    >
      {cardHeight ? (
        <View style={[styles.card, { height: cardHeight }]} />
      ) : null}
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.row}>
            <View style={styles.circle} />
            <Column flex={1} gap={SPACING.sm}>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: SPACING.gap },
  card: { borderRadius: RADIUS.card, backgroundColor: colors.border },
  row: { padding: SPACING.gap },
  circle: {
    width: SIZE.iconCircle,
    height: SIZE.iconCircle,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  line: {
    width: '70%',
    height: 11,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  shortLine: { width: '42%' },
}));
