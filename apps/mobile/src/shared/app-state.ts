import type { OpenAccount, SessionKeeper } from '@companion/client';
import type { MakerProfile } from '@companion/domain';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppState, WiredApp } from '@/wiring';

export const WiredAppContext = createContext<WiredApp | null>(null);

function useWiredApp(): WiredApp {
  const app = use(WiredAppContext);
  if (!app) throw new Error('This screen is outside the root layout.');
  return app;
}

export function useAppState<Value>(select: (state: AppState) => Value): Value {
  return useStore(useWiredApp().state, select);
}

export function useSessionKeeper(): SessionKeeper {
  return useWiredApp().session;
}

/** For screens that need an account. Roadside and Sign-in work without one, and use `useAppState`. */
export function useAccount(): OpenAccount {
  const account = useAppState((state) => state.account);
  if (!account) throw new Error('No account is open.');
  return account;
}

/** The server no longer knows the account whose data is open, so no sign-in can reach it. */
export function useIsAccountUnknown(): boolean {
  return useAppState(({ account, unknownAccountIds }) => account !== null && unknownAccountIds.includes(account.id));
}

export function useMakerProfile(): MakerProfile {
  return useAppState((state) => state.profile);
}

/** The phone's own guess. Use it for wording; the truth is whether a call succeeds. */
export function useOnline(): boolean {
  return useAppState((state) => state.online);
}
