import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { RADIUS, SPACING } from '../theme/theme';
import { createStyles } from '../theme/theme.context';
import { AppText } from './app-text.component';
import { Icon } from './icon.component';
import { Touchable } from './touchable.component';

type ToastTone = 'success' | 'danger';

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

let topOffsetOverride: number | undefined;

/** While the caller is mounted, toasts start `offset` points from the top of the window. */
export function useToastOffset(offset: number): void {
  useEffect(() => {
    topOffsetOverride = offset;
    return () => {
      topOffsetOverride = undefined;
    };
  }, [offset]);
}

export function showToast(tone: ToastTone, text: string): void {
  Toast.show({
    type: tone,
    text1: text,
    topOffset: topOffsetOverride,
    visibilityTime: tone === 'danger' ? 5_000 : 2_000,
  });
  AccessibilityInfo.announceForAccessibility(text);
}

function ToastCard({
  tone,
  text,
}: {
  tone: ToastTone;
  text?: string;
}): ReactElement {
  const styles = useStyles();
  const icon = tone === 'success' ? 'checkmark-circle' : 'alert-circle';
  return (
    // The toast covers the app bar, so a press dismisses it.
    <Touchable
      role="alert"
      onPress={() => Toast.hide()}
      style={[styles.toast, styles[tone]]}
    >
      <Icon name={icon} color="white" size={22} />
      <AppText variant="title" color="white" style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastCard tone="success" text={text1} />,
  danger: ({ text1, isVisible }) =>
    isVisible && <ToastCard tone="danger" text={text1} />,
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={top + SPACING.sm}
      animationConfig={animationConfig}
    />
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.card,
    boxShadow: shadows.floating,
  },
  success: { backgroundColor: colors.successSolid },
  danger: { backgroundColor: colors.dangerSolid },
  text: { flexShrink: 1 },
}));
