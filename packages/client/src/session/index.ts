export * from './open-account.ts';
export * from './session-keeper.ts';
