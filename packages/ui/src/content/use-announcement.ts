import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message on phones when it appears or changes. Browsers do the same from the element's role. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Joins the lines of a control or message into what a screen reader says. */
export function spoken(...lines: (string | undefined)[]): string {
  return lines.filter(Boolean).join(', ');
}
