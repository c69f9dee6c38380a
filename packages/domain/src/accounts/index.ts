export * from './driver.ts';
export * from './endpoints.ts';
export * from './maker-profile.ts';
