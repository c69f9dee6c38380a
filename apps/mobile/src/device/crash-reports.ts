import type { ErrorEvent, Exception } from '@sentry/react-native';

type SentryModule = typeof import('@sentry/react-native');

let started: Promise<SentryModule> | undefined;

/** An error's message may quote anything that the owner typed, so only its type and its place in the code are kept. */
function placeInCode({ type, mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames
    ?.filter((frame) => frame.lineno !== undefined)
    .map(({ filename, function: name, lineno, colno, in_app }) => ({
      filename,
      function: name,
      lineno,
      colno,
      in_app,
    }));
  return { type, mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled }, stacktrace: { frames } };
}

/** Built from a list of what may be sent, so nothing that a later SDK adds can slip through. */
function withoutOwnerData(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    exception: { values: event.exception?.values?.map(placeInCode) },
    contexts: { os: { name: event.contexts?.os?.name, version: event.contexts?.os?.version } },
    user: { id: event.user?.id },
  };
}

function withSentry(act: (sentry: SentryModule) => void): void {
  // A report that cannot be made must not become a second fault.
  started?.then(act).catch(() => undefined);
}

/** Without a DSN, Sentry is never loaded. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return;
  started ??= import('@sentry/react-native').then((sentry) => {
    sentry.init({
      dsn,
      sendDefaultPii: false,
      // Native crashes skip `beforeSend`, so what they could carry is never collected.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      enableCaptureFailedRequests: false,
      beforeSend: withoutOwnerData,
    });
    return sentry;
  });
}

export function setCrashReportUser(id: string | undefined): void {
  withSentry((sentry) => sentry.setUser(id ? { id } : null));
}

export function reportCrash(error: unknown): void {
  withSentry((sentry) => sentry.captureException(error));
}
