import type { Unsubscribe } from '../platform';
import type { AppState, AppStore } from './state.interface';

/** Calls `listener` now, and again whenever the selected value changes. */
export function observeState<Value>(
  store: AppStore,
  selectValue: (state: AppState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let value = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (nextValue !== value) {
      value = nextValue;
      listener(value);
    }
  });
  listener(value);
  return unsubscribe;
}
