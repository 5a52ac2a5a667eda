import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  openTab,
  useAppNavigation,
  type IconName,
} from '../../../shared';

const ICONS = {
  history: 'time-outline',
  ratings: 'star-outline',
} satisfies Record<string, IconName>;

/** The empty state of a list that fills as the driver works. */
export function NoHistory({
  list,
}: {
  list: keyof typeof ICONS;
}): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={ICONS[list]}
      title={t(`${list}.emptyTitle`)}
      message={t(`${list}.emptyMessage`)}
      action={{
        label: t('history.openToday'),
        onPress: () => openTab(navigation, 'Today'),
      }}
    />
  );
}
