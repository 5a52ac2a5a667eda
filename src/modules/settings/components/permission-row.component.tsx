import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../core';
import type { PermissionName, PermissionStatus } from '../../../platform';
import {
  IconCircle,
  ListRow,
  StatusChip,
  usePermission,
  type IconName,
  type Tone,
} from '../../../shared';

const ICONS: Record<PermissionName, IconName> = {
  location: 'location-outline',
  notifications: 'notifications-outline',
};
const TONES: Record<PermissionStatus, Tone> = {
  granted: 'success',
  denied: 'danger',
  undetermined: 'neutral',
};

export function PermissionRow({
  name,
}: {
  name: PermissionName;
}): ReactElement {
  const { t } = useTranslation('settings');
  const { permissions } = useServices().adapters;
  const { status, requestPermission } = usePermission(name);
  // The first location prompt must follow the disclosure that Start shift shows.
  const isAskedLater = name === 'location' && status === 'undetermined';
  const handlePress =
    status === 'granted' ? () => permissions.openSettings() : requestPermission;
  return (
    <ListRow
      leading={<IconCircle icon={ICONS[name]} />}
      title={t(`phone.${name}`)}
      subtitle={t(isAskedLater ? 'phone.locationLater' : `phone.${name}Detail`)}
      subtitleLineCount={0}
      trailing={
        status && (
          <StatusChip label={t(`phone.${status}`)} tone={TONES[status]} />
        )
      }
      hasChevron={!isAskedLater}
      onPress={isAskedLater ? undefined : handlePress}
    />
  );
}
