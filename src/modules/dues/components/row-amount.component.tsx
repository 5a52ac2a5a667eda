import type { ReactElement } from 'react';

import {
  AppText,
  Column,
  TONE_COLORS,
  useFormatters,
  type Tone,
} from '../../../shared';

interface RowAmountProps {
  amountFils: number;
  caption?: string;
  tone?: Tone;
}

/** The end of a list row: an amount, and under it an age or a status. */
export function RowAmount({
  amountFils,
  caption,
  tone = 'neutral',
}: RowAmountProps): ReactElement {
  const format = useFormatters();
  return (
    <Column gap={1} align="flex-end">
      <AppText variant="title">{format.formatMoney(amountFils)}</AppText>
      {caption ? (
        <AppText variant="chip" color={TONE_COLORS[tone].foreground}>
          {caption}
        </AppText>
      ) : null}
    </Column>
  );
}
