import type { ReactElement } from 'react';

import type { Preview } from '../preview.interface';

export function DuesControls(_: { preview: Preview }): ReactElement | null {
  return null;
}
