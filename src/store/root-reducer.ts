import { combineReducers } from '@reduxjs/toolkit';

import {
  queueReducer,
  runtimeReducer,
  sessionReducer,
  settingsReducer,
  type AppState,
} from '../core';
import { guidanceReducer, tripProgressReducer } from '../modules/guidance';

export const rootReducer = combineReducers({
  session: sessionReducer,
  settings: settingsReducer,
  runtime: runtimeReducer,
  queue: queueReducer,
  guidance: guidanceReducer,
  tripProgress: tripProgressReducer,
});

/** The queue is absent because it stores each item under its own key. */
export const PERSISTED_SLICES: (keyof AppState)[] = [
  'session',
  'settings',
  'tripProgress',
];
