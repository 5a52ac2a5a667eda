import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../core';
import { Avatar, IconCircle, ListRow, useFormatters } from '../../../shared';
import { DeletionStatusChip } from './deletion-status-chip.component';

interface DeletionRequestRowProps {
  request: Schemas['DeletionRequestResponse'];
  onPress?(): void;
}

export function DeletionRequestRow({
  request: { user, status, requestedAt, completedAt },
  onPress,
}: DeletionRequestRowProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const format = useFormatters();
  const role = t(`common:roles.${user.role}`);
  const chip = <DeletionStatusChip status={status} />;
  return completedAt ? (
    <ListRow
      leading={<IconCircle icon="person-outline" tone="neutral" />}
      title={t('deletion.erasedUser')}
      subtitle={format.joinParts(role, format.formatDayTime(completedAt))}
      trailing={chip}
    />
  ) : (
    <ListRow
      leading={<Avatar user={user} />}
      title={user.name}
      subtitle={`${format.joinParts(
        role,
        user.staffId,
      )}\n${format.formatDayTime(requestedAt)}`}
      subtitleLineCount={0}
      trailing={chip}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
