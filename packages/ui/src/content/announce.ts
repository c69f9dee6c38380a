import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say something. It waits its turn, or on iOS each of a form's errors would cut off the last. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** For words in an element whose role is `alert`, which phones do not speak by themselves. */
export const announceAlert = announce;
