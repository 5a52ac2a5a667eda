import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { AppText } from './app-text.component';
import { Column } from './stack.component';

interface StatisticProps {
  value: string | number;
  label: string;
  color?: ColorName;
}

/** A number over its label. Siblings in a `Row` share the width equally. */
export function Statistic({
  value,
  label,
  color,
}: StatisticProps): ReactElement {
  return (
    <Column accessible aria-label={`${label}: ${value}`} flex={1} gap={0}>
      <AppText
        variant="statistic"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
      <AppText variant="metadata" color="secondary">
        {label}
      </AppText>
    </Column>
  );
}
