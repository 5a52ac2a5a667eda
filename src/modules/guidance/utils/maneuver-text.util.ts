import type { TFunction } from 'i18next';

import type { Formatters } from '../../../shared';
import type { Maneuver } from './direction.util';

const MAX_STRAIGHT_ANGLE = 35;
const MIN_REVERSE_ANGLE = 145;

function describeRoundabout(
  t: TFunction<'guidance'>,
  { exitNumber, turnAngle }: Maneuver,
): string {
  if (exitNumber) {
    return t('roundabout.exit', { exitNumber });
  }
  if (Math.abs(turnAngle) <= MAX_STRAIGHT_ANGLE) {
    return t('roundabout.straight');
  }
  if (Math.abs(turnAngle) >= MIN_REVERSE_ANGLE) {
    return t('roundabout.back');
  }
  return t(turnAngle > 0 ? 'roundabout.right' : 'roundabout.left');
}

/** "Turn right" */
export function describeAction(
  t: TFunction<'guidance'>,
  maneuver: Maneuver,
): string {
  return maneuver.type === 'roundabout'
    ? describeRoundabout(t, maneuver)
    : t(`maneuvers.${maneuver.type}`);
}

/** "Turn right onto Zaa’beel St" */
export function describeManeuver(
  t: TFunction<'guidance'>,
  format: Formatters,
  maneuver: Maneuver,
): string {
  const action = describeAction(t, maneuver);
  const street = format.formatName({
    name: maneuver.streetName ?? '',
    nameAr: maneuver.streetNameAr,
  });
  return street ? t('onto', { action, street }) : action;
}
