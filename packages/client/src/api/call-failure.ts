import type { Problem } from '@companion/domain';

/** The few kinds of failure that a screen can act on. */
export type FailureKind = 'offline' | 'timeout' | 'signedOut' | 'accountGone' | 'notFound' | 'refused' | 'server';

/** Its message is written for the owner. */
export class CallFailure extends Error {
  readonly kind: FailureKind;
  readonly status: number | undefined;
  /** The `type` of the server's problem document, if it sent one. */
  problemType: string | undefined;

  constructor(kind: FailureKind, message: string, status?: number) {
    super(message);
    this.kind = kind;
    this.status = status;
  }
}

export function isFailure(error: unknown, ...kinds: FailureKind[]): error is CallFailure {
  return error instanceof CallFailure && kinds.includes(error.kind);
}

export function offlineFailure(): CallFailure {
  return new CallFailure('offline', "You're offline. Try again when you have a signal.");
}

export function timeoutFailure(): CallFailure {
  return new CallFailure('timeout', 'The server took too long to answer.');
}

export function unreadableFailure(status: number): CallFailure {
  return new CallFailure('server', "The server's answer couldn't be read. Try again in a moment.", status);
}

const KIND_BY_STATUS: Record<number, FailureKind> = { 401: 'signedOut', 404: 'notFound', 410: 'accountGone' };

export function problemFailure({
  status,
  detail,
  type,
}: Pick<Problem, 'status' | 'detail'> & Partial<Problem>): CallFailure {
  const kind = KIND_BY_STATUS[status] ?? (status >= 500 ? 'server' : 'refused');
  return Object.assign(new CallFailure(kind, detail, status), { problemType: type });
}
