import { eventSource, fakeModule, fitPart, phone } from '../phone';

interface NetworkState {
  isConnected: boolean | null;
  isInternetReachable: boolean | null;
}

declare module '../phone' {
  interface Phone {
    /** It only tells the app. A test's stand-in server should ask `online` before it answers. */
    network: {
      readonly online: boolean;
      /** The address that NetInfo was told to probe. */
      readonly probeUrl: string | undefined;
      setAirplaneMode(on: boolean): void;
      report(state: NetworkState): void;
    };
  }
}

const changes = eventSource<NetworkState>();
let state: NetworkState;
let probeUrl: string | undefined;

fitPart(
  'network',
  () => {
    state = { isConnected: true, isInternetReachable: true };
    return {
      get online() {
        return state.isConnected !== false && state.isInternetReachable !== false;
      },
      get probeUrl() {
        return probeUrl;
      },
      setAirplaneMode: (on) => phone.network.report({ isConnected: !on, isInternetReachable: !on }),
      report(next) {
        state = next;
        changes.emit(next);
      },
    };
  },
  () => changes.listeners.clear(),
);

fakeModule('@react-native-community/netinfo', {
  default: {
    configure({ reachabilityUrl }: { reachabilityUrl: string }) {
      probeUrl = reachabilityUrl;
      changes.listeners.clear();
    },
    fetch: async () => state,
    addEventListener(listener: (state: NetworkState) => void) {
      listener(state);
      return changes.subscribe(listener).remove;
    },
  },
});
