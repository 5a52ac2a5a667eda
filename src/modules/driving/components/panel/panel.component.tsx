import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  Column,
  createStyles,
  Icon,
  RADIUS,
  Row,
  SIZE,
  SPACING,
  Touchable,
} from '../../../../shared';
import { useIsCompact } from '../../hooks/layout.hook';

interface PanelProps {
  label: string;
  title?: string;
  /** A badge or a chip at the end of the header. */
  accessory: ReactNode;
  onOpenStopList(): void;
  /** Scrolls when the screen is too short for it. */
  children: ReactNode;
  /** Always visible. */
  actions: ReactNode;
}

/** The panel under the map. A tap on its header, or a swipe up, opens the stop list. */
export function Panel({
  label,
  title,
  accessory,
  onOpenStopList,
  children,
  actions,
}: PanelProps): ReactElement {
  const { t } = useTranslation('driving');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const gap = useIsCompact() ? SPACING.sm : SPACING.gap;
  const swipeUp = Gesture.Fling()
    .direction(Directions.UP)
    .runOnJS(true)
    .onStart(onOpenStopList);

  return (
    <View
      style={[styles.panel, { paddingBottom: Math.max(insets.bottom, gap) }]}
    >
      <GestureDetector gesture={swipeUp}>
        <View collapsable={false}>
          <Touchable
            accessibilityHint={t('stops.title')}
            onPress={onOpenStopList}
            style={[styles.header, { paddingBottom: gap }]}
          >
            <View style={styles.handle} />
            <Row gap={SPACING.sm}>
              <Column flex={1} gap={0}>
                <AppText variant="section" color="muted" numberOfLines={1}>
                  {label}
                </AppText>
                {title ? (
                  <AppText
                    variant={title.length > 22 ? 'barTitle' : 'heading'}
                    numberOfLines={2}
                  >
                    {title}
                  </AppText>
                ) : null}
              </Column>
              {accessory}
              <Icon name="list" color="secondary" size={24} />
            </Row>
          </Touchable>
        </View>
      </GestureDetector>
      <ScrollView
        bounces={false}
        style={styles.body}
        contentContainerStyle={[styles.inset, { gap }]}
      >
        {children}
      </ScrollView>
      <Column gap={gap} style={[styles.inset, { paddingTop: gap }]}>
        {actions}
      </Column>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  panel: {
    flexShrink: 1,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  header: {
    minHeight: SIZE.tripTouch,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  body: { flexGrow: 0 },
  inset: { paddingHorizontal: SPACING.gutter },
}));
