import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../../core';
import {
  Avatar,
  Banner,
  IconCircle,
  ListGroup,
  ListRow,
  OptionTiles,
  RouteBadge,
  useErrorText,
  useFormatters,
} from '../../../../shared';
import { DriverPickerSheet } from '../../../fleet';
import { RoutePickerSheet } from '../../../route';
import type { BroadcastOptions } from './broadcast.view-model';

const TARGETS = [
  { value: 'driver', icon: 'person-outline' },
  { value: 'route', icon: 'git-branch-outline' },
  { value: 'all', icon: 'people-outline' },
] as const;

interface AudiencePickerProps {
  options: BroadcastOptions;
  audience: UseQueryResult<Schemas['AudienceResponse']>;
  onChange(changes: Partial<BroadcastOptions>): void;
}

export function AudiencePicker({
  options: { target, driver, route },
  audience,
  onChange,
}: AudiencePickerProps): ReactElement {
  const { t } = useTranslation(['message', 'common']);
  const format = useFormatters();
  const getErrorText = useErrorText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = audience.data?.recipientCount;
  const openSheet = (): void => setIsSheetOpen(true);
  const closeSheet = (): void => setIsSheetOpen(false);

  function describeCount(key: 'routeCount' | 'allCount'): string | undefined {
    if (count === undefined) {
      return audience.isLoading ? t('broadcast.counting') : undefined;
    }
    return t(`broadcast.${key}`, { count });
  }

  const rows = {
    driver: (
      <ListRow
        leading={
          driver ? <Avatar user={driver} /> : <IconCircle icon="search" />
        }
        title={driver?.name ?? t('broadcast.chooseDriver')}
        subtitle={driver?.staffId}
        onPress={openSheet}
      />
    ),
    route: (
      <ListRow
        leading={
          route ? <RouteBadge route={route} /> : <IconCircle icon="search" />
        }
        title={route ? format.formatName(route) : t('broadcast.chooseRoute')}
        subtitle={describeCount('routeCount')}
        onPress={openSheet}
      />
    ),
    all: (
      <ListRow
        leading={<IconCircle icon="people-outline" />}
        title={t('audience.all')}
        subtitle={describeCount('allCount')}
      />
    ),
  };

  return (
    <>
      <OptionTiles
        options={TARGETS.map(option => ({
          ...option,
          label: t(`broadcast.target.${option.value}`),
        }))}
        value={target}
        onChange={value => onChange({ target: value })}
      />
      <ListGroup>{rows[target]}</ListGroup>
      {count === 0 && (
        <Banner icon="alert-circle" text={t('errors.empty_audience')} />
      )}
      {audience.isLoadingError && (
        <Banner
          icon="alert-circle"
          text={getErrorText(audience.error)}
          actionLabel={t('common:actions.retry')}
          onPress={audience.refetch}
        />
      )}
      <DriverPickerSheet
        isOpen={isSheetOpen && target === 'driver'}
        onClose={closeSheet}
        onSelect={chosenDriver => onChange({ driver: chosenDriver })}
      />
      <RoutePickerSheet
        selectedRouteId={route?.id}
        isOpen={isSheetOpen && target === 'route'}
        onClose={closeSheet}
        onSelect={chosenRoute => onChange({ route: chosenRoute })}
      />
    </>
  );
}
