import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoResults, useAppNavigation } from '../../../shared';
import type { FleetFilter } from '../fleet.interface';

const ICONS = { driver: 'people-outline', vehicle: 'bus-outline' } as const;

interface FleetEmptyStateProps {
  kind: keyof typeof ICONS;
  filter: FleetFilter;
  /** Called before the editor opens. */
  onAdd?(): void;
}

export function FleetEmptyState({
  kind,
  filter,
  onAdd,
}: FleetEmptyStateProps): ReactElement {
  const { t } = useTranslation('fleet');
  const navigation = useAppNavigation();

  function openEditor(): void {
    onAdd?.();
    navigation.navigate(kind === 'driver' ? 'DriverEditor' : 'VehicleEditor');
  }

  const addAction = {
    label: t(`${kind}.add`),
    icon: 'add',
    onPress: openEditor,
  } as const;
  if (filter.search) {
    return <NoResults />;
  }
  if (filter.freeFrom || filter.active === false) {
    const reason = filter.active ? 'noneFree' : 'noneInactive';
    return (
      <EmptyState
        icon={ICONS[kind]}
        tone="neutral"
        title={t(`${kind}.${reason}.title`)}
        message={t(`${kind}.${reason}.message`)}
        action={filter.active ? addAction : undefined}
      />
    );
  }
  return (
    <EmptyState
      icon={ICONS[kind]}
      title={t(`${kind}.none.title`)}
      message={t(`${kind}.none.message`)}
      action={addAction}
    />
  );
}
