export * from './confirm-synced.ts';
export type { MovableGarage } from './move-account.ts';
export * from './open-account.ts';
export * from './saved-details.ts';
export * from './session-keeper.ts';
