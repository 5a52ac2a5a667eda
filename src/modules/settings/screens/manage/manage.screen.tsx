import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CountBadge,
  IconCircle,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  SectionHeader,
  useAppNavigation,
} from '../../../../shared';
import { useOpenDeletionCount } from '../../hooks/open-deletion-count.hook';

const SERVICE_ENTRIES = [
  { key: 'routes', icon: 'git-branch-outline', screenName: 'Routes' },
  { key: 'vehicles', icon: 'bus-outline', screenName: 'Vehicles' },
  { key: 'drivers', icon: 'people-outline', screenName: 'Drivers' },
] as const;

export function ManageScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const openDeletionCount = useOpenDeletionCount();
  return (
    <Screen title={t('manage.title')}>
      <ScrollContent>
        <SectionHeader title={t('manage.service')} />
        <ListGroup>
          {SERVICE_ENTRIES.map(({ key, icon, screenName }) => (
            <ListRow
              key={key}
              leading={<IconCircle icon={icon} />}
              title={t(`manage.${key}`)}
              subtitle={t(`manage.${key}Detail`)}
              onPress={() => navigation.navigate(screenName)}
            />
          ))}
        </ListGroup>
        <SectionHeader title={t('manage.privacy')} />
        <ListGroup>
          <ListRow
            leading={<IconCircle icon="shield-checkmark-outline" />}
            title={t('deletion.listTitle')}
            subtitle={t('manage.deletionDetail')}
            trailing={<CountBadge count={openDeletionCount} />}
            hasChevron
            onPress={() => navigation.navigate('DeletionRequests')}
          />
        </ListGroup>
        <SectionHeader title={t('account')} />
        <ListGroup>
          <ListRow
            leading={<IconCircle icon="settings-outline" />}
            title={t('title')}
            subtitle={t('manage.settingsDetail')}
            onPress={() => navigation.navigate('Settings')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
