import { useEffect } from 'react';

import { useServices } from '../../../core';

/** Keeps the screen at full brightness while the calling component is mounted. */
export function useRaisedBrightness(): void {
  const { brightness } = useServices().adapters;
  useEffect(() => {
    // A phone that refuses the change still shows a readable code.
    brightness.raise().catch(() => undefined);
    return () => {
      brightness.restore().catch(() => undefined);
    };
  }, [brightness]);
}
