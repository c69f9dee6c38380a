import { durations } from '@companion/config/tokens.ts';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

/** A sheet's slide out, plus time for the system to take its window down. */
export const LEAVING_MS = durations.quick + 60;

// iOS drops a modal that is presented while another is leaving, so all sheets share one clock.
let lastClosedAt = -Infinity;

function whenNoSheetIsLeaving(run: () => void): ReturnType<typeof setTimeout> | undefined {
  const sinceClose = performance.now() - lastClosedAt;
  if (sinceClose >= 0 && sinceClose < LEAVING_MS) return setTimeout(run, LEAVING_MS - sinceClose);
  run();
  return undefined;
}

/** Whether a sheet is on screen: from its turn to open until it has slid out. */
export function usePresence(open: boolean, onClosed?: () => void): boolean {
  const [phase, setPhase] = useState<'away' | 'shown' | 'removed'>('away');
  const finish = useEffectEvent(() => {
    setPhase('away');
    onClosed?.();
  });

  useEffect(() => {
    if (!open) return;
    // A new window is not told of a keyboard that is already up, and would open behind it.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    const timer = whenNoSheetIsLeaving(() => setPhase('shown'));
    return () => {
      clearTimeout(timer);
      lastClosedAt = performance.now();
    };
  }, [open]);

  const leaving = !open && phase !== 'away';
  useEffect(() => {
    if (!leaving) return;
    const timers = [setTimeout(() => setPhase('removed'), durations.quick), setTimeout(() => finish(), LEAVING_MS)];
    return () => timers.forEach(clearTimeout);
  }, [leaving]);

  return phase === 'shown';
}
