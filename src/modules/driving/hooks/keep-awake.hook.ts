import { useEffect } from 'react';

import { useAdapters } from '../../../platform';

export function useKeepAwake(isEnabled: boolean): void {
  const { keepAwake } = useAdapters();
  useEffect(() => {
    if (isEnabled) {
      keepAwake.activate();
      return () => {
        keepAwake.deactivate();
      };
    }
  }, [keepAwake, isEnabled]);
}
