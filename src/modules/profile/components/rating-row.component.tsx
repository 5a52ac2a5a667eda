import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../core';
import {
  Icon,
  ListRow,
  RouteBadge,
  Row,
  useAppNavigation,
  useFormatters,
} from '../../../shared';

const SCORES = [1, 2, 3, 4, 5];

export function RatingRow({
  rating,
}: {
  rating: Schemas['DriverRatingResponse'];
}): ReactElement {
  const { t } = useTranslation('profile');
  const format = useFormatters();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<RouteBadge route={rating.route} />}
      title={t(`ratings.${rating.source}`)}
      subtitle={format.joinParts(
        format.formatDay(rating.createdAt),
        t('ratings.trip', { seq: rating.tripSeq }),
      )}
      trailing={
        <Row
          role="img"
          aria-label={t('ratings.score', { score: rating.score })}
          gap={1}
        >
          {SCORES.map(score => (
            <Icon
              key={score}
              name={score <= rating.score ? 'star' : 'star-outline'}
              color={score <= rating.score ? 'accent' : 'muted'}
              size={15}
            />
          ))}
        </Row>
      }
      onPress={() =>
        navigation.navigate('ShiftDetail', { shiftId: rating.shiftId })
      }
    />
  );
}
