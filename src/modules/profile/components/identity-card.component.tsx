import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../core';
import {
  AppText,
  Avatar,
  Button,
  Card,
  Column,
  Icon,
  Row,
  SPACING,
  Touchable,
  useAppNavigation,
  useFormatters,
} from '../../../shared';
import { MISSING_VALUE } from '../profile.constant';
import type { Metrics } from '../profile.interface';

interface IdentityCardProps {
  metrics: Metrics | undefined;
  onExplain(): void;
}

export function IdentityCard({
  metrics,
  onExplain,
}: IdentityCardProps): ReactElement {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const navigation = useAppNavigation();
  return (
    <Card>
      <Row>
        <Avatar user={user} size={58} variant="navy" />
        <Column flex={1} gap={0}>
          <AppText variant="barTitle" numberOfLines={2}>
            {user.name}
          </AppText>
          <AppText
            variant="metadata"
            color="secondary"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t('staffId', { staffId: user.staffId })}
          </AppText>
        </Column>
        {metrics && <AverageRating metrics={metrics} onPress={onExplain} />}
      </Row>
      <Button
        variant="tinted"
        icon="qr-code"
        label={t('showCard')}
        onPress={() => navigation.navigate('StaffCard')}
      />
    </Card>
  );
}

function AverageRating({
  metrics: { averageRating, ratingCount },
  onPress,
}: {
  metrics: Metrics;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation('profile');
  const format = useFormatters();
  const value =
    averageRating === null
      ? MISSING_VALUE
      : format.formatNumber(averageRating, 1);
  const countText = t('ratingCount', { count: ratingCount });
  return (
    <Touchable
      aria-label={`${t('averageRating')}: ${value}, ${countText}`}
      accessibilityHint={t('metrics.hint')}
      onPress={onPress}
    >
      <Row gap={SPACING.xs}>
        <Icon name="star" color="accent" />
        <AppText variant="statistic">{value}</AppText>
      </Row>
      <AppText variant="metadata" color="secondary">
        {countText}
      </AppText>
    </Touchable>
  );
}
