import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {
  AppText,
  Button,
  Column,
  createStyles,
  IconCircle,
  ProgressBar,
  SPACING,
  useErrorText,
  useTheme,
} from '../../../shared';
import { useRaisedBrightness } from '../hooks/raised-brightness.hook';
import { useStaffToken } from '../hooks/staff-token.hook';

/** The QR code with its countdown, or the reason why there is none. */
export function StaffCode({ size }: { size: number }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const getErrorText = useErrorText();
  const state = useStaffToken();
  useRaisedBrightness();

  if (state.status === 'loading') {
    return (
      <ActivityIndicator
        aria-label={t('common:loading')}
        size="large"
        color={colors.primary}
      />
    );
  }
  if (state.status === 'unavailable') {
    return (
      <Column align="center">
        <IconCircle
          icon={
            state.isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'
          }
          tone="warning"
          size={64}
        />
        <AppText role="alert" variant="subheading" align="center">
          {t(state.isOffline ? 'card.offlineTitle' : 'card.errorTitle')}
        </AppText>
        <AppText color="secondary" align="center">
          {state.isOffline
            ? t('card.offlineMessage')
            : getErrorText(state.error)}
        </AppText>
        <Button
          variant="tinted"
          icon="refresh"
          label={t('common:actions.retry')}
          isBusy={state.isRetrying}
          onPress={state.retryFetch}
          style={styles.stretched}
        />
      </Column>
    );
  }
  return (
    <Column align="center" gap={SPACING.sm}>
      <View
        accessible
        role="img"
        aria-label={t('card.codeLabel')}
        style={styles.code}
      >
        <QRCode
          value={state.token}
          size={size}
          ecl="L"
          color={colors.ink}
          backgroundColor={colors.white}
        />
      </View>
      <ProgressBar fraction={state.remainingFraction} style={{ width: size }} />
      <AppText variant="metadata" color="secondary">
        {t('card.refreshIn', { seconds: state.remainingSec })}
      </AppText>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Readers need dark modules inside a white margin, in dark mode too.
  code: {
    padding: SPACING.gutter,
    borderRadius: SPACING.gap,
    backgroundColor: colors.white,
  },
  stretched: { alignSelf: 'stretch' },
}));
