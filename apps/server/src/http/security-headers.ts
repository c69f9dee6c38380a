import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { Settings } from '../settings.ts';

/** The policy of the web build. The account pages replace it with a narrower one. */
export function securityHeaders({ EXPO_PUBLIC_SENTRY_DSN }: Settings): FastifyHelmetOptions {
  const crashReports = EXPO_PUBLIC_SENTRY_DSN ? [new URL(EXPO_PUBLIC_SENTRY_DSN).origin] : [];
  return {
    // The operator's other hosts are not ours to speak for.
    strictTransportSecurity: { includeSubDomains: false },
    contentSecurityPolicy: {
      // The defaults upgrade every request to HTTPS, which breaks a server on plain HTTP.
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        // SQLite and the barcode reader are WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:', ...crashReports],
        frameSrc: ["'self'", 'blob:'],
        manifestSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  };
}
