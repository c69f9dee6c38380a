import { useEffect } from 'react';
import { announce, announceAlert } from './announce';

/** Speaks a message when it appears or changes. Pass `alert` if its element has that role, or it is said twice. */
export function useAnnouncement(message: string | undefined, role?: 'alert'): void {
  useEffect(() => {
    if (message) (role ? announceAlert : announce)(message);
  }, [message, role]);
}

/** Joins the lines of a control or message into what a screen reader says. */
export function spoken(...lines: (string | undefined)[]): string {
  return lines.filter(Boolean).join(', ');
}
