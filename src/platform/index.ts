export * from './adapters.context';
export type * from './adapters.interface';
export type * from './map.interface';
