import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 4000;

/** The server's address, without `/api` or a closing slash. */
export function serverAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return configured.replace(/(\/api)?\/*$/, '');
  // Only a development build has a Metro host, and the server runs on the same computer.
  const metroHost = Constants.expoConfig?.hostUri;
  if (metroHost) return `http://${metroHost.replace(/:\d+$/, '')}:${DEVELOPMENT_PORT}`;
  throw new Error("This build has no server address. Set EXPO_PUBLIC_API_URL to the server's address and build again.");
}
