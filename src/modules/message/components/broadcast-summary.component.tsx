import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Column,
  ProgressBar,
  Row,
  SPACING,
  StatusChip,
  Touchable,
  useAppNavigation,
  useFormatters,
} from '../../../shared';
import { useMessageLabel } from '../hooks/message-label.hook';
import type { Broadcast } from '../message.interface';
import { countConfirmed, formatTimeOrDay } from '../utils/thread.util';
import { MessageText } from './message-text.component';

interface BroadcastProps {
  broadcast: Broadcast;
}

/** A broadcast and how many drivers have confirmed it. `actionLabel` also shortens the text. */
export function BroadcastSummary({
  broadcast,
  actionLabel,
}: BroadcastProps & { actionLabel?: string }): ReactElement {
  const { t } = useTranslation('message');
  const format = useFormatters();
  const { message, toDriver, recipientCount } = broadcast;
  const label = useMessageLabel(message, toDriver?.name);
  const confirmedCount = countConfirmed(broadcast);
  return (
    <Column gap={SPACING.sm} style={styles.summary}>
      <Row justify="space-between">
        <View style={styles.shrinking}>
          <StatusChip
            label={label}
            tone={message.kind === 'instruction' ? 'warning' : 'primary'}
          />
        </View>
        <AppText variant="metadata" color="secondary">
          {formatTimeOrDay(format, message.sentAt)}
        </AppText>
      </Row>
      <MessageText
        body={message.body}
        numberOfLines={actionLabel ? 3 : undefined}
      />
      <ProgressBar color="success" fraction={confirmedCount / recipientCount} />
      <Row justify="space-between">
        <AppText variant="label" color="secondary" style={styles.shrinking}>
          {t(`receipts.progress.${message.kind}`, {
            done: format.formatNumber(confirmedCount),
            total: format.formatNumber(recipientCount),
          })}
        </AppText>
        <AppText variant="label" color="primaryText">
          {actionLabel}
        </AppText>
      </Row>
    </Column>
  );
}

export function BroadcastRow({ broadcast }: BroadcastProps): ReactElement {
  const { t } = useTranslation('message');
  const navigation = useAppNavigation();
  const isComplete = countConfirmed(broadcast) === broadcast.recipientCount;
  const messageId = broadcast.message.id;
  return (
    <Touchable
      onPress={() => navigation.navigate('BroadcastReceipts', { messageId })}
    >
      <BroadcastSummary
        broadcast={broadcast}
        actionLabel={t(
          isComplete ? 'receipts.seeTimes' : 'receipts.seeMissing',
        )}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 14 },
  shrinking: { flexShrink: 1 },
});
