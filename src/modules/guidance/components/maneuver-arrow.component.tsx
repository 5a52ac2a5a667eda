import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../../shared';
import type { Maneuver } from '../utils/direction.util';
import { RADIANS_PER_DEGREE } from '../utils/plane.util';

// Paths are drawn in a 48 × 48 box. Each left turn is the mirror image of its right turn.
const STRAIGHT_PATH = 'M24 43V7M13 18 24 7l11 11';
const RIGHT_PATHS = {
  slight: 'M17 43V30q0-4 3-7L35 8M21 8h14v14',
  normal: 'M10 43V25q0-9 9-9h21M30 6l10 10-10 10',
  sharp: 'M12 43V12q0-7 5-2l21 22M38 18v14H24',
};
const U_TURN_PATH = 'M12 43V17a10 10 0 0 1 20 0v19M23 28l9 9 9-9';
const MIRROR_TRANSFORM = 'translate(48 0) scale(-1 1)';

const RING = { x: 24, y: 25, radius: 8, exitRadius: 22 };
/** A larger angle would draw the exit on top of the entry. */
const MAX_EXIT_ANGLE = 130;

function getRingPoint(angle: number, radius: number): string {
  const radians = angle * RADIANS_PER_DEGREE;
  return `${RING.x + radius * Math.sin(radians)} ${
    RING.y - radius * Math.cos(radians)
  }`;
}

/** Enters from below and circles counterclockwise, as traffic does where it drives on the right. */
function buildRoundaboutPath(turnAngle: number): string {
  const isReversing = Math.abs(turnAngle) > 150;
  const angle = isReversing
    ? -MAX_EXIT_ANGLE
    : Math.max(-MAX_EXIT_ANGLE, Math.min(MAX_EXIT_ANGLE, turnAngle));
  const tip = getRingPoint(angle, RING.exitRadius);
  return [
    `M${RING.x} 45V${RING.y + RING.radius}`,
    `A${RING.radius} ${RING.radius} 0 ${Number(angle < 0)} 0 ${getRingPoint(
      angle,
      RING.radius,
    )}L${tip}`,
    `M${getRingPoint(angle - 21, 17)}L${tip}L${getRingPoint(angle + 21, 17)}`,
  ].join('');
}

function getShape({ type, turnAngle }: Maneuver): {
  path: string;
  transform?: string;
} {
  switch (type) {
    case 'slight_right':
      return { path: RIGHT_PATHS.slight };
    case 'right':
      return { path: RIGHT_PATHS.normal };
    case 'sharp_right':
      return { path: RIGHT_PATHS.sharp };
    case 'slight_left':
      return { path: RIGHT_PATHS.slight, transform: MIRROR_TRANSFORM };
    case 'left':
      return { path: RIGHT_PATHS.normal, transform: MIRROR_TRANSFORM };
    case 'sharp_left':
      return { path: RIGHT_PATHS.sharp, transform: MIRROR_TRANSFORM };
    case 'u_turn':
      return {
        path: U_TURN_PATH,
        transform: turnAngle > 0 ? undefined : MIRROR_TRANSFORM,
      };
    case 'roundabout':
      return { path: buildRoundaboutPath(turnAngle) };
  }
}

interface ManeuverArrowProps {
  /** Omit for a straight arrow that points at `angle`. */
  maneuver?: Maneuver;
  /** Degrees clockwise from straight ahead. */
  angle?: number;
  size?: number;
}

/** Decorative. It shows the road, so it is not mirrored in Arabic. */
export function ManeuverArrow({
  maneuver,
  angle = 0,
  size = 56,
}: ManeuverArrowProps): ReactElement {
  const { colors } = useTheme();
  const isRoundabout = maneuver?.type === 'roundabout';
  const { path, transform } = maneuver
    ? getShape(maneuver)
    : { path: STRAIGHT_PATH, transform: `rotate(${angle} 24 24)` };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <G
        fill="none"
        stroke={colors.onNavy}
        strokeWidth={isRoundabout ? 4.5 : 5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={transform}
      >
        {isRoundabout && (
          <Circle cx={RING.x} cy={RING.y} r={RING.radius} opacity={0.35} />
        )}
        <Path d={path} />
      </G>
    </Svg>
  );
}
