import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListGroup, ListRow } from '../../../shared';
import { useUnreadMessages } from '../../message';

interface ContactRowsProps {
  hasShift: boolean;
  onOpenMessages(): void;
  onReport(): void;
}

/** Messages and reports. Without a shift, it appears only while a message needs attention. */
export function ContactRows({
  hasShift,
  onOpenMessages,
  onReport,
}: ContactRowsProps): ReactElement | null {
  const { t } = useTranslation('today');
  const { totalCount, unreadCount, unacknowledgedCount } = useUnreadMessages();
  if (!hasShift && totalCount === 0) {
    return null;
  }
  const readHint = unreadCount > 0 ? 'fromDispatch' : 'noUnread';
  return (
    <ListGroup>
      <ListRow
        leading={<IconCircle icon="chatbubbles-outline" />}
        title={
          unreadCount > 0
            ? t('contact.unread', { count: unreadCount })
            : t('contact.messages')
        }
        subtitle={
          unacknowledgedCount > 0
            ? t('contact.instructions', { count: unacknowledgedCount })
            : t(`contact.${readHint}`)
        }
        onPress={onOpenMessages}
      />
      {hasShift && (
        <ListRow
          leading={<IconCircle icon="warning-outline" tone="danger" />}
          title={t('contact.report')}
          subtitle={t('contact.reportHint')}
          onPress={onReport}
        />
      )}
    </ListGroup>
  );
}
