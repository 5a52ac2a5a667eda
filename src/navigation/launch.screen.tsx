import type { ReactElement } from 'react';

import { Column, lightColors, Logo } from '../shared';

/** Continues the native launch screen while stored data loads. */
export function LaunchScreen(): ReactElement {
  const backgroundColor = lightColors.primary;
  return (
    <Column
      flex={1}
      align="center"
      justify="center"
      style={{ backgroundColor }}
    >
      <Logo size={96} />
    </Column>
  );
}
