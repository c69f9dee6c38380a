import { httpTransport, SessionKeeper, type DevicePorts, type SessionView } from '@companion/client';
import type { MakerProfile } from '@companion/domain';
import { focusManager, QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { builtInProfile } from '@/device/built-in-profile';
import { watchConnectivity } from '@/device/connectivity';
import { setCrashReportUser, startCrashReports } from '@/device/crash-reports';
import { deleteAccountDatabase, openAccountDatabase } from '@/device/database';
import { accountFiles } from '@/device/files';
import { isInFront, onForeground, watchFront } from '@/device/foreground';
import { newId, sha256Hex } from '@/device/ids';
import { clearNotifications } from '@/device/notifications';
import { preferences } from '@/device/preferences';
import { serverAddress } from '@/device/server-address';
import { tokenVault } from '@/device/token-vault';
import { onceQuiet } from '@/shared/once-quiet';
import { refreshLocalQueries } from '@/shared/refresh-local-queries';
import { readSavedProfile, saveProfile } from '@/shared/saved-profile';

export interface AppState extends SessionView {
  /** The saved session has been read, so the first screen can be chosen. */
  restored: boolean;
  /** The first screen is filled, so work that belongs to no screen may begin. */
  launched: boolean;
  online: boolean;
  profile: MakerProfile;
}

export interface WiredApp {
  state: StoreApi<AppState>;
  session: SessionKeeper;
  queries: QueryClient;
  /** Returns the way to stop. */
  start(): () => void;
}

const ACCOUNT_ID_KEY = 'account-id';

const device: DevicePorts = {
  openDatabase: openAccountDatabase,
  deleteDatabase: deleteAccountDatabase,
  files: accountFiles,
  newId,
  sha256Hex,
  now: () => new Date(),
};

/** The one place that builds the app's parts and connects them. */
export function wireApp(onAccountGone?: (accountId: string) => void): WiredApp {
  startCrashReports();
  const builtIn = builtInProfile();
  const state = createStore<AppState>(() => ({
    restored: false,
    launched: false,
    signedIn: false,
    account: null,
    unknownAccountIds: [],
    online: true,
    profile: builtIn,
  }));
  // Nothing pauses or retries unseen: a screen shows the failure and offers Retry.
  const plainly = { networkMode: 'always', retry: false } as const;
  const queries = new QueryClient({
    defaultOptions: { queries: { ...plainly, refetchOnWindowFocus: false }, mutations: { ...plainly, gcTime: 0 } },
  });
  const session = new SessionKeeper({
    transport: httpTransport(serverAddress()),
    device,
    tokenSlot: { read: tokenVault.read, write: (token) => (token ? tokenVault.write(token) : tokenVault.clear()) },
    accountIdSlot: {
      read: () => preferences.read(ACCOUNT_ID_KEY),
      write: (id) => (id ? preferences.write(ACCOUNT_ID_KEY, id) : preferences.remove(ACCOUNT_ID_KEY)),
    },
    onAccountGone,
    onChange(view) {
      const { account: before } = state.getState();
      if (view.account !== before) {
        if (before) clearNotifications().catch(() => undefined);
        queries.clear();
        setCrashReportUser(view.account?.id);
        view.account?.freshness.setInFront(isInFront());
        view.account?.store.onChange(({ topics }) => refreshLocalQueries(queries, topics));
        // It opens while the first screen renders. That screen's own read reports a failure.
        view.account?.store.db().catch(() => undefined);
      }
      state.setState(view);
    },
  });

  async function catchUp(): Promise<void> {
    void session.catchUp();
    const profile = await session.openApi.getProfile();
    if (JSON.stringify(profile) === JSON.stringify(state.getState().profile)) return;
    state.setState({ profile });
    await saveProfile(builtIn, profile);
  }

  function start(): () => void {
    // Without a signal the saved profile stands, and the next occasion tries again.
    const catchUpQuietly = (): void => void catchUp().catch(() => undefined);
    const restoring = Promise.all([readSavedProfile(builtIn), session.restore()]).then(([profile]) => {
      state.setState({ restored: true, profile });
      return onceQuiet(queries, () => {
        state.setState({ launched: true });
        catchUpQuietly();
      });
    });
    const stopWatching = watchConnectivity((online) => {
      if (online && !state.getState().online) catchUpQuietly();
      state.setState({ online });
    });
    const followFront = (): void => {
      state.getState().account?.freshness.setInFront(isInFront());
      // On a phone, a query with an interval knows no other way that the app has left the front.
      focusManager.setFocused(isInFront());
    };
    followFront();
    const stopPacing = watchFront(followFront);
    const stopListening = onForeground(catchUpQuietly);
    return () => {
      void restoring.then((cancel) => cancel());
      stopWatching();
      stopPacing();
      stopListening();
      queries.clear();
      session.close().catch(() => undefined);
    };
  }

  return { state, session, queries, start };
}
