import { useWindowDimensions } from 'react-native';

import { useUnreadMessages } from '../../message';

const COMPACT_WINDOW_HEIGHT = 720;

export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}

/** In a compact window, a pending instruction replaces the banners and the secondary buttons. */
export function useIsInstructionPrioritized(): boolean {
  const { instruction } = useUnreadMessages();
  return useIsCompact() && instruction !== undefined;
}
