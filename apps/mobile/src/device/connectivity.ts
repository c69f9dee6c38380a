import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { serverAddress } from './server-address';

let configured = false;

/** Left alone, NetInfo probes a Google address. It is configured only once, since that drops its listeners. */
function netInfo(): typeof NetInfo {
  if (!configured) {
    NetInfo.configure({
      reachabilityUrl: `${serverAddress()}/api/health`,
      reachabilityMethod: 'GET',
      // A server that answers with a fault has still been reached, so the owner is not told "offline".
      reachabilityTest: async () => true,
    });
    configured = true;
  }
  return NetInfo;
}

/** What is not yet known counts as online, so that nothing waits for the probe. */
function seemsOnline({ isConnected, isInternetReachable }: NetInfoState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export async function isOnline(): Promise<boolean> {
  return seemsOnline(await netInfo().fetch());
}

/** Tells the present state, then each change. Returns the way to stop. */
export function watchConnectivity(listener: (online: boolean) => void): () => void {
  let told: boolean | undefined;
  return netInfo().addEventListener((state) => {
    // A probe that is under way says nothing new: it must not turn "offline" into "online" and back.
    const probing = state.isConnected === true && typeof state.isInternetReachable !== 'boolean';
    const online = seemsOnline(state);
    if (online === told || (probing && told !== undefined)) return;
    told = online;
    listener(online);
  });
}
