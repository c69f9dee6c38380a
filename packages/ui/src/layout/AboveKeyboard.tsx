import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the window, less the keyboard. Edge-to-edge Android no longer resizes the window, so it is padded like iOS. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  // The keyboard covers the home bar, so the space kept for that may slide under it.
  const homeBar = useSafeAreaInsets().bottom;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBar} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
