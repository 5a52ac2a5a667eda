import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Column, ErrorState, useTheme } from '../shared';

export function CrashScreen({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const backgroundColor = useTheme().colors.background;
  return (
    <Column flex={1} style={{ backgroundColor }}>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Column>
  );
}
