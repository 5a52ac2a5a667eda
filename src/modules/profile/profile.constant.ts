export const MISSING_VALUE = '—';
