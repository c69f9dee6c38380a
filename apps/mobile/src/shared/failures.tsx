import { CallFailure, EditRefused, isFailure } from '@companion/client';
import { EmptyState, ErrorState, LoadingState, Notice } from '@companion/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useAppState } from './app-state';
import { SIGN_IN_ACTION } from './SignedOutNotice';

/** What to tell the owner. The client's and the adapters' errors are written for them; SQLite's are not. */
export function explain(error: unknown): string {
  if (error instanceof CallFailure || error instanceof EditRefused) return error.message;
  const message = error instanceof Error ? error.message : '';
  return /^[A-Z][^\n:]*[.!]$/.test(message) ? message : 'Something went wrong on this phone. Try again.';
}

interface FailureProps {
  /** What failed: "Couldn't save". */
  title: string;
  error: unknown;
  onRetry?: () => void;
}

/** The way on from a call that needed a sign-in. The failure outlasts the sign-in, so it then says to try again. */
function SignInNeeded({
  as: Frame,
  title,
  onRetry,
}: FailureProps & { as: typeof Notice | typeof EmptyState }): ReactNode {
  const signedIn = useAppState((state) => state.signedIn);
  const retry = onRetry && { label: 'Retry', icon: RotateCw, onPress: onRetry };
  return signedIn ? (
    <Frame tone="neutral" icon={RotateCw} title={title} text="You're signed in now. Try again." action={retry} />
  ) : (
    <Frame
      tone="caution"
      icon={CloudOff}
      title={title}
      text="You're signed out. Sign in to go on."
      action={SIGN_IN_ACTION}
    />
  );
}

/** For a failure beside content that stays, such as a form. It shows nothing while there is no error. */
export function FailureNotice({ title, error, onRetry }: FailureProps): ReactNode {
  if (!error) return null;
  if (isFailure(error, 'signedOut')) return <SignInNeeded as={Notice} {...{ title, error, onRetry }} />;
  const offline = isFailure(error, 'offline');
  return (
    <Notice
      tone={offline ? 'caution' : 'danger'}
      icon={offline ? WifiOff : undefined}
      title={title}
      text={explain(error)}
      action={onRetry && { label: 'Retry', icon: RotateCw, onPress: onRetry }}
    />
  );
}

/** For a failure that leaves nothing else to show. */
export function FailureState({ error, ...state }: FailureProps): ReactNode {
  if (isFailure(error, 'signedOut')) return <SignInNeeded as={EmptyState} error={error} {...state} />;
  return <ErrorState icon={isFailure(error, 'offline') ? WifiOff : undefined} text={explain(error)} {...state} />;
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  /** Completes "Opening …" and "Couldn't open …". */
  what: string;
  children: (data: Data) => ReactNode;
}

/** A query's data, or its loading or error state. */
export function Loaded<Data>({ query, what, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <LoadingState label={`Opening ${what}…`} />;
  return <FailureState title={`Couldn't open ${what}`} error={query.error} onRetry={() => void query.refetch()} />;
}
