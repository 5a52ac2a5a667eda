import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QueueItem, WriteKind } from '../../../core';
import {
  AppText,
  Button,
  Column,
  IconCircle,
  ListRow,
  Row,
  SPACING,
  StatusChip,
  toFils,
  useErrorText,
  useFormatters,
  type IconName,
} from '../../../shared';

const KIND_ICONS: Record<WriteKind, IconName> = {
  'shift.start': 'play-outline',
  'shift.end': 'stop-outline',
  'trip.start': 'navigate-outline',
  'trip.end': 'flag-outline',
  'trip.arrival': 'location-outline',
  'trip.count': 'people-outline',
  'fare.create': 'cash-outline',
  'fare.void': 'close-circle-outline',
  'report.create': 'warning-outline',
  'message.send': 'chatbubble-outline',
  'message.ack': 'checkmark-done-outline',
  'message.read': 'mail-open-outline',
  'notification.read': 'notifications-outline',
};

interface QueueRowProps {
  item: QueueItem;
  onRetry(): void;
  onDiscard(): void;
}

export function QueueRow({
  item,
  onRetry,
  onDiscard,
}: QueueRowProps): ReactElement {
  const { t } = useTranslation('queue');
  const format = useFormatters();
  const getErrorText = useErrorText();
  const isRefused = item.status === 'refused';
  const tone = isRefused ? 'danger' : 'warning';
  return (
    <>
      <ListRow
        title={t(`kinds.${item.kind}`)}
        subtitle={format.joinParts(
          format.formatDayTime(item.body.recordedAt),
          item.kind === 'fare.create' &&
            format.formatMoney(toFils(item.body.amount)),
          item.kind === 'trip.count' && t('counts', item.body),
          item.kind === 'message.send' && item.body.body,
        )}
        leading={<IconCircle icon={KIND_ICONS[item.kind]} tone={tone} />}
        trailing={
          <StatusChip
            tone={tone}
            label={t(isRefused ? 'refused' : 'waiting')}
          />
        }
      />
      {isRefused && (
        <Column style={styles.refusal}>
          <AppText variant="metadata" color="danger">
            {getErrorText(item.error)}
          </AppText>
          <Row align="stretch">
            <Button
              variant="tinted"
              label={t('retry')}
              onPress={onRetry}
              style={styles.button}
            />
            <Button
              variant="dangerTinted"
              label={t('discard')}
              onPress={onDiscard}
              style={styles.button}
            />
          </Row>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  refusal: { padding: SPACING.gap, paddingTop: 0 },
  button: { flex: 1 },
});
