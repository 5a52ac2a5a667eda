import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../../core';
import { PagedList, Screen } from '../../../../shared';
import { NoHistory } from '../../components/no-history.component';
import { RatingRow } from '../../components/rating-row.component';
import { buildRatingsQuery } from '../../repositories/profile.repository';

export function RatingsScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const query = useInfiniteQuery(buildRatingsQuery(useServices()));
  return (
    <Screen title={t('ratings.title')}>
      <PagedList
        query={query}
        getKey={rating => rating.id}
        renderRow={rating => <RatingRow rating={rating} />}
        empty={<NoHistory list="ratings" />}
      />
    </Screen>
  );
}
