import { AppState } from 'react-native';

/** Calls back each time the app comes to the front again. Returns the way to stop. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** On iOS a passing call or the app switcher makes the app inactive, and it is still in view. */
export function isInFront(): boolean {
  return AppState.currentState !== 'background';
}

/** Calls back whenever `isInFront` may have changed. Returns the way to stop. */
export function watchFront(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
