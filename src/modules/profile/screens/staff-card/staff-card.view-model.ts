import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  selectIsOnline,
  useAppSelector,
  useCurrentUser,
} from '../../../../core';
import { useAppNavigation } from '../../../../shared';

const MAX_CODE_SIZE = 280;
const MIN_CODE_SIZE = 200;
/** What the screen needs around the code. */
const RESERVED_WIDTH = 104;
const RESERVED_HEIGHT = 438;

export function useStaffCardViewModel() {
  const { width, height } = useWindowDimensions();
  const fittingSize = Math.min(
    width - RESERVED_WIDTH,
    height - RESERVED_HEIGHT,
  );
  return {
    user: useCurrentUser(),
    isOnline: useAppSelector(selectIsOnline),
    codeSize: Math.min(Math.max(fittingSize, MIN_CODE_SIZE), MAX_CODE_SIZE),
    isInForeground: useSyncExternalStore(focusManager.subscribe, () =>
      focusManager.isFocused(),
    ),
    closeCard: useAppNavigation().goBack,
  };
}
