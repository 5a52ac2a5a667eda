import { useState } from 'react';

/** How many times `isOpen` has turned true. As a `key`, it resets a sheet's form on each opening. */
export function useOpenCount(isOpen: boolean): number {
  const [state, setState] = useState({ isOpen, count: Number(isOpen) });
  if (state.isOpen !== isOpen) {
    setState({ isOpen, count: state.count + Number(isOpen) });
  }
  return state.count;
}
