import * as SplashScreen from 'expo-splash-screen';

/** Call before the first render; afterwards the splash screen may already be gone. */
export function holdSplash(): void {
  void SplashScreen.preventAutoHideAsync();
}

export function hideSplash(): void {
  SplashScreen.hide();
}
