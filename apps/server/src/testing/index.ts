export * from './clone-account.ts';
export * from './mailbox.ts';
export * from './scratch-installation.ts';
export * from './sign-in-pages.ts';
export * from './test-server.ts';
