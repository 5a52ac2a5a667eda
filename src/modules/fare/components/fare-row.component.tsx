import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Column,
  IconCircle,
  ListRow,
  useFormatters,
  type ColorName,
} from '../../../shared';
import { METHOD_APPEARANCES } from '../fare.constant';
import type { FareView } from '../fare.interface';

const STATUS_COLORS = {
  paid: 'success',
  settled: 'success',
  pending: 'warning',
  voided: 'muted',
} satisfies Record<string, ColorName>;

interface FareRowProps {
  fare: FareView;
  onPress?(): void;
}

export function FareRow({ fare, onPress }: FareRowProps): ReactElement {
  const { t } = useTranslation('fare');
  const format = useFormatters();
  const isVoided = fare.voidReason !== null;
  const status = isVoided ? 'voided' : fare.status;
  const { icon, tone } = METHOD_APPEARANCES[fare.method];
  return (
    <ListRow
      title={format.joinParts(t(`methods.${fare.method}`), fare.accountRef)}
      titleColor={isVoided ? 'muted' : 'text'}
      subtitle={format.joinParts(
        format.formatTime(fare.createdAt),
        fare.voidReason,
        fare.isWaiting && t('waitingToSend'),
      )}
      leading={<IconCircle icon={icon} tone={isVoided ? 'neutral' : tone} />}
      trailing={
        <Column align="flex-end" gap={1}>
          <AppText
            variant="title"
            color={isVoided ? 'muted' : 'text'}
            style={isVoided && styles.voided}
          >
            {format.formatMoney(fare.amountFils)}
          </AppText>
          <AppText variant="chip" color={STATUS_COLORS[status]}>
            {t(`statuses.${status}`)}
          </AppText>
        </Column>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
