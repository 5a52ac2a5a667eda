import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../core';
import {
  IconCircle,
  ListRow,
  StatusChip,
  useFormatters,
  type IconName,
} from '../../../shared';
import type { AppNotification } from '../notification.interface';
import { describeNotification } from '../utils/notification-text.util';

const ICONS: Record<AppNotification['kind'], IconName> = {
  overdue: 'wallet-outline',
  escalation: 'trending-up-outline',
  shift_start: 'bus-outline',
  manual: 'megaphone-outline',
};

interface NotificationRowProps {
  notification: AppNotification;
  isUnread: boolean;
  onPress(): void;
}

export function NotificationRow({
  notification,
  isUnread,
  onPress,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notification');
  const format = useFormatters();
  const { title, body } = describeNotification(useServices(), notification);
  const { kind, notifiedAt } = notification;
  const unreadTone = kind === 'escalation' ? 'danger' : 'warning';
  return (
    <ListRow
      title={title}
      titleColor={isUnread ? 'text' : 'secondary'}
      subtitle={`${body}\n${format.formatDayTime(notifiedAt)}`}
      subtitleLineCount={0}
      leading={
        <IconCircle
          icon={ICONS[kind]}
          tone={isUnread ? unreadTone : 'neutral'}
        />
      }
      trailing={isUnread && <StatusChip tone="primary" label={t('new')} />}
      onPress={onPress}
    />
  );
}
