import { askToConfirm } from '@companion/ui';
import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

export function askToDiscard(): Promise<boolean> {
  return askToConfirm({
    title: 'Discard your changes?',
    text: "What you entered here hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

/**
 * Asks before typed text is lost, by whichever way the owner leaves.
 * After a save, call the returned function and then navigate.
 */
export function useLeaveGuard(hasUnsavedText: boolean): () => void {
  const [released, setReleased] = useState(false);
  const stopPreventing = usePreventRemove(hasUnsavedText && !released, ({ repeat }) => {
    void askToDiscard().then((discard) => {
      if (!discard) return;
      setReleased(true);
      repeat();
    });
  });
  return () => {
    setReleased(true);
    stopPreventing();
  };
}
