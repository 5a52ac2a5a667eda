import type { ReactElement } from 'react';

import { TONE_COLORS, type Tone } from '../theme/colors';
import { SIZE } from '../theme/theme';
import { useTheme } from '../theme/theme.context';
import { Icon, type IconName } from './icon.component';
import { Column } from './stack.component';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = SIZE.iconCircle,
}: IconCircleProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size, backgroundColor }}
    >
      <Icon name={icon} color={foreground} size={Math.round(size * 0.47)} />
    </Column>
  );
}
