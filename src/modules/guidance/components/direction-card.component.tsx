import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../../core';
import { AppText, Icon, Row, SPACING, useFormatters } from '../../../shared';
import { selectLastFix } from '../store/guidance.selector';
import type { Direction, Maneuver } from '../utils/direction.util';
import { describeAction, describeManeuver } from '../utils/maneuver-text.util';
import type { TripStop } from '../utils/trip-route.util';
import { GuidanceCard } from './guidance-card.component';
import { ManeuverArrow } from './maneuver-arrow.component';

function FollowingManeuver({ maneuver }: { maneuver: Maneuver }): ReactElement {
  const { t } = useTranslation('guidance');
  return (
    <Row accessible gap={SPACING.sm} style={styles.following}>
      <AppText variant="title" color="onNavySecondary">
        {t('then')}
      </AppText>
      <ManeuverArrow maneuver={maneuver} size={22} />
      <AppText
        variant="title"
        color="onNavy"
        numberOfLines={1}
        style={styles.followingText}
      >
        {describeAction(t, maneuver)}
      </AppText>
    </Row>
  );
}

/** Points at `heading` as seen from the bus, which is also how the heading-up map shows it. */
function BearingArrow({ heading }: { heading: number }): ReactElement {
  const busHeading = useAppSelector(
    state => selectLastFix(state)?.heading ?? 0,
  );
  return <ManeuverArrow angle={heading - busHeading} />;
}

export function DirectionCard({
  direction,
  stops,
}: {
  direction: Direction;
  stops: TripStop[];
}): ReactElement {
  const { t } = useTranslation('guidance');
  const format = useFormatters();
  const getStopName = (stopIndex: number): string =>
    format.formatName(stops[stopIndex] ?? { name: '' });

  switch (direction.kind) {
    case 'maneuver':
      return (
        <GuidanceCard
          isTitleLarge
          graphic={<ManeuverArrow maneuver={direction.maneuver} />}
          title={format.formatDistance(direction.distanceM)}
          text={describeManeuver(t, format, direction.maneuver)}
          footer={
            direction.followingManeuver && (
              <FollowingManeuver maneuver={direction.followingManeuver} />
            )
          }
        />
      );
    case 'continue':
      return (
        <GuidanceCard
          isTitleLarge
          graphic={<ManeuverArrow />}
          title={format.formatDistance(direction.distanceM)}
          text={t('continueTo', { stop: getStopName(direction.stopIndex) })}
        />
      );
    case 'headToStop':
      return (
        <GuidanceCard
          isTitleLarge
          graphic={<Icon name="location" color="onNavy" size={44} />}
          title={format.formatDistance(direction.distanceM)}
          text={t('headTo', { stop: getStopName(direction.stopIndex) })}
        />
      );
    case 'returnToRoute':
      return (
        <GuidanceCard
          color="dangerSolid"
          graphic={<BearingArrow heading={direction.heading} />}
          title={t('offRoute')}
          text={t('returnToRoute', {
            distance: format.formatDistance(direction.distanceM),
          })}
        />
      );
    case 'finished':
      return (
        <GuidanceCard
          graphic={<Icon name="flag" color="onNavy" size={40} />}
          title={t('endOfRoute')}
        />
      );
  }
}

const styles = StyleSheet.create({
  following: {
    paddingHorizontal: SPACING.gutter + SPACING.sm,
    paddingVertical: 6,
  },
  followingText: { flex: 1 },
});
