import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppState } from '@/shared/app-state';
import { useStackOptions } from '../use-stack-options';

export function OpenGroupLayout(): ReactNode {
  return <Stack screenOptions={useStackOptions()} />;
}

/** Its screens can count on an account, and start afresh for another. */
export function AccountGroupLayout(): ReactNode {
  const accountId = useAppState((state) => state.account?.id);
  return accountId ? <OpenGroupLayout key={accountId} /> : null;
}
