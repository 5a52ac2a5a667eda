import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { AppText } from './app-text.component';
import { Column } from './stack.component';

interface StatisticProps {
  value: string | number;
  label: string;
  color?: ColorName;
  /** Share of the row's width. Defaults to 1. */
  flex?: number;
}

/** A number over its label. */
export function Statistic({
  value,
  label,
  color,
  flex = 1,
}: StatisticProps): ReactElement {
  return (
    <Column accessible aria-label={`${label}: ${value}`} flex={flex} gap={0}>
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
