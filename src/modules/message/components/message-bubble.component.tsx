import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from '../../../core';
import {
  AppText,
  Column,
  createStyles,
  Icon,
  Row,
  SPACING,
  Touchable,
  useAppNavigation,
  useFormatters,
  type ColorName,
} from '../../../shared';
import { useMessageLabel } from '../hooks/message-label.hook';
import type { ThreadMessage } from '../message.interface';
import { isFromDriver } from '../utils/thread.util';
import { MessageText } from './message-text.component';

const DELIVERY_ICONS = {
  waiting: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
} as const;

interface MessageProps {
  message: ThreadMessage;
}

function DeliveryMark({ message }: MessageProps): ReactElement {
  const { t } = useTranslation('message');
  const storedState = message.readAt ? 'read' : 'sent';
  const state = message.isWaiting ? 'waiting' : storedState;
  return (
    <View accessible role="img" aria-label={t(`delivery.${state}`)}>
      <Icon name={DELIVERY_ICONS[state]} color="onPrimary" size={16} />
    </View>
  );
}

function AckStatus({ message: { ackAt } }: MessageProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('message');
  const format = useFormatters();
  const color = ackAt ? 'success' : 'warning';
  return (
    <Row gap={SPACING.xs} style={styles.ackStatus}>
      <Icon
        name={ackAt ? 'checkmark-circle' : 'time-outline'}
        color={color}
        size={16}
      />
      <AppText variant="label" color={color} style={styles.shrinking}>
        {ackAt
          ? t('instruction.acknowledgedAt', { time: format.formatTime(ackAt) })
          : t('instruction.unacknowledged')}
      </AppText>
    </Row>
  );
}

export function MessageBubble({ message }: MessageProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('message');
  const format = useFormatters();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const label = useMessageLabel(message);
  const { audience, kind, reportId, sender } = message;
  const isInstruction = kind === 'instruction';
  const isBroadcast = audience === 'route' || audience === 'all';
  const isOutgoing = isFromDriver(message) === (user.role === 'driver');
  const isFilled = isOutgoing && !isInstruction;
  const metadataColor: ColorName = isFilled ? 'onPrimary' : 'secondary';
  const linkColor: ColorName = isFilled ? 'onPrimary' : 'primaryText';
  const isFromColleague = isOutgoing && sender && sender.id !== user.id;

  const content = (
    <Column gap={2}>
      {(isInstruction || isBroadcast) && (
        <AppText variant="section" color={metadataColor}>
          {label}
        </AppText>
      )}
      {reportId && (
        <Row gap={2}>
          <AppText variant="section" color={linkColor}>
            {t('reportReply')}
          </AppText>
          <Icon name="chevron-forward" color={linkColor} size={14} />
        </Row>
      )}
      <MessageText
        body={message.body}
        color={isFilled ? 'onPrimary' : 'text'}
      />
      <Row gap={SPACING.xs} justify={isOutgoing ? 'flex-end' : 'flex-start'}>
        {isInstruction && <AckStatus message={message} />}
        <AppText
          variant="caption"
          color={metadataColor}
          style={styles.shrinking}
        >
          {format.joinParts(
            isFromColleague && sender.name,
            format.formatTime(message.sentAt),
          )}
        </AppText>
        {isFilled && <DeliveryMark message={message} />}
      </Row>
    </Column>
  );
  const style = [
    styles.bubble,
    isOutgoing ? styles.outgoing : styles.incoming,
    isFilled && styles.filled,
  ];
  return reportId ? (
    <Touchable
      onPress={() => navigation.navigate('ReportDetail', { reportId })}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: 18,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  incoming: { alignSelf: 'flex-start', borderBottomStartRadius: 6 },
  outgoing: { alignSelf: 'flex-end', borderBottomEndRadius: 6 },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  ackStatus: { flexGrow: 1, flexShrink: 1, marginEnd: SPACING.sm },
  shrinking: { flexShrink: 1 },
}));
