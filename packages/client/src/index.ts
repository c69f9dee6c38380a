export * from './api/api.ts';
export * from './api/call-failure.ts';
export * from './api/http-transport.ts';
export * from './garage/index.ts';
export * from './maintenance/index.ts';
export type * from './ports.ts';
export * from './session/index.ts';
export * from './store/index.ts';
export * from './sync/index.ts';
