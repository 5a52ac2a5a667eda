import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Column,
  RADIUS,
  Row,
  SPACING,
  useTheme,
  type ColorName,
} from '../../../shared';

interface GuidanceCardProps {
  graphic: ReactNode;
  title: string;
  /** Sets a distance in the largest type, to be read at a glance. */
  isTitleLarge?: boolean;
  text?: string;
  /** A color that carries white text in both schemes. */
  color?: ColorName;
  footer?: ReactNode;
}

/** The card at the top of the Trip screen. */
export function GuidanceCard({
  graphic,
  title,
  isTitleLarge,
  text,
  color = 'navy',
  footer,
}: GuidanceCardProps): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors[color], boxShadow: shadows.floating },
      ]}
    >
      <Row accessible style={styles.body}>
        <Column align="center" style={styles.graphic}>
          {graphic}
        </Column>
        <Column flex={1} gap={0}>
          <AppText
            role="heading"
            variant={isTitleLarge ? 'display' : 'statistic'}
            color="onNavy"
            numberOfLines={2}
          >
            {title}
          </AppText>
          {text ? (
            <AppText
              variant={isTitleLarge ? 'lead' : 'body'}
              color="onNavy"
              numberOfLines={3}
            >
              {text}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {footer ? (
        <View style={[styles.footer, { backgroundColor: `${colors.scrim}47` }]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const CARD_RADIUS = RADIUS.card + 4;

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS },
  body: {
    minHeight: 78,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
  graphic: { width: 56 },
  footer: {
    borderBottomStartRadius: CARD_RADIUS,
    borderBottomEndRadius: CARD_RADIUS,
  },
});
