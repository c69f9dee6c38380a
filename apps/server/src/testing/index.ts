export * from './sign-in-pages.ts';
export * from './test-server.ts';
