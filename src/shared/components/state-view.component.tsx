import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ApiError } from '../../core';
import { useErrorText } from '../errors/error-text.hook';
import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/theme';
import { AppText } from './app-text.component';
import { Button } from './button.component';
import { IconCircle } from './icon-circle.component';
import type { IconName } from './icon.component';
import { Column } from './stack.component';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; icon?: IconName; onPress(): void };
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" justify="center" style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={88} />
      <Column gap={SPACING.xs}>
        <AppText role="heading" variant="barTitle" align="center">
          {title}
        </AppText>
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      </Column>
      {action && (
        <Button
          {...action}
          variant={tone === 'primary' ? 'tinted' : 'primary'}
          style={styles.action}
        />
      )}
    </Column>
  );
}

export function NoResults(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('noResults.title')}
      message={t('noResults.message')}
    />
  );
}

const ERROR_ICONS = {
  offline: 'cloud-offline-outline',
  timeout: 'hourglass-outline',
  access_denied: 'lock-closed-outline',
  not_found: 'help-circle-outline',
  unknown: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const kind =
    error instanceof ApiError && error.code in ERROR_ICONS
      ? (error.code as keyof typeof ERROR_ICONS)
      : 'unknown';
  const isFinal = kind === 'access_denied' || kind === 'not_found';
  return (
    <EmptyState
      icon={ERROR_ICONS[kind]}
      tone={isFinal ? 'danger' : 'warning'}
      title={t(`errorTitles.${kind}`)}
      message={getErrorText(error)}
      action={
        isFinal
          ? undefined
          : { label: t('actions.retry'), icon: 'refresh', onPress: onRetry }
      }
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: SPACING.lg },
  action: { marginTop: SPACING.xs, paddingHorizontal: SPACING.lg },
});
