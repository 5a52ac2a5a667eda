import type { Schemas } from '../../core';

export type Metrics = Schemas['MetricsResponse'];
export type PastShift = Schemas['PastShiftResponse'];
