import * as Location from 'expo-location';
import { useEffect, useState } from 'react';
import { onForeground } from './foreground';

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyMeters: number | null;
  /** An ISO instant. */
  takenAt: string;
}

export type LocationState =
  /** `slow` is still searching, but has been silent for long enough to offer another way. */
  | { status: 'searching' | 'slow' | 'denied' | 'unavailable'; fix: null }
  /** `last-known` dates from before this search, and `found` replaces it. */
  | { status: 'last-known' | 'found'; fix: LocationFix };

const SEARCHING: LocationState = { status: 'searching', fix: null };
const SLOW_AFTER_MS = 8_000;
const OLDEST_USEFUL_FIX_MS = 60 * 60_000;

function fixOf({ coords, timestamp }: Location.LocationObject): LocationFix {
  const takenAt = new Date(timestamp).toISOString();
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy, takenAt };
}

/**
 * Reports each state after `searching`, and returns at once with the way to stop. With `mayAsk` false it shows no
 * system question, and a permission not yet given counts as denied.
 */
export function watchLocation(listener: (state: LocationState) => void, { mayAsk = true } = {}): () => void {
  let current = SEARCHING;
  let stopped = false;
  let watch: Location.LocationSubscription | undefined;
  const patience = setTimeout(() => reportUnlessFixed({ status: 'slow', fix: null }), SLOW_AFTER_MS);

  function report(state: LocationState): void {
    if (stopped) return;
    clearTimeout(patience);
    current = state;
    listener(state);
  }

  /** A position in hand is worth more than news of a fault, or than an older position. */
  function reportUnlessFixed(state: LocationState): void {
    if (!current.fix) report(state);
  }

  function fail(): void {
    reportUnlessFixed({ status: 'unavailable', fix: null });
  }

  async function start(): Promise<void> {
    const { status } = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (status !== Location.PermissionStatus.GRANTED) return report({ status: 'denied', fix: null });

    Location.getLastKnownPositionAsync({ maxAge: OLDEST_USEFUL_FIX_MS }).then(
      (known) => known && reportUnlessFixed({ status: 'last-known', fix: fixOf(known) }),
      () => {},
    );
    const switchedOn = await Location.hasServicesEnabledAsync();
    if (stopped) return;
    if (!switchedOn && !mayAsk) return fail();

    watch = await Location.watchPositionAsync(
      // Android's question also appears when only network location is off, and "No" would then stop GPS too.
      { accuracy: Location.Accuracy.High, timeInterval: 5_000, mayShowUserSettingsDialog: !switchedOn },
      (position) => report({ status: 'found', fix: fixOf(position) }),
      fail,
    );
    if (stopped) watch.remove();
  }

  start().catch(fail);
  return () => {
    stopped = true;
    clearTimeout(patience);
    watch?.remove();
  };
}

/** Follows the device while mounted and enabled. After a refusal it looks again when the owner is back from Settings. */
export function useLocation({ enabled = true, mayAsk = true } = {}): LocationState {
  const [state, setState] = useState<LocationState>(SEARCHING);

  useEffect(() => {
    if (!enabled) return undefined;
    let refused = false;
    const follow = (next: LocationState): void => {
      refused = next.status === 'denied' || next.status === 'unavailable';
      setState(next);
    };
    let stopWatching = watchLocation(follow, { mayAsk });
    const stopListening = onForeground(() => {
      if (!refused) return;
      stopWatching();
      // Closing Android's own question also brings the app to the front, so asking here would never end.
      stopWatching = watchLocation(follow, { mayAsk: false });
    });
    return () => {
      stopListening();
      stopWatching();
    };
  }, [enabled, mayAsk]);

  return state;
}
