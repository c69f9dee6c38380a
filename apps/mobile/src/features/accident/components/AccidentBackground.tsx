import { useEffect } from 'react';
import { useAccount } from '@/shared/app-state';
import { inTurn, settleTyping } from '../draft-store';

/** Renders nothing. What was typed just before the app ended joins its report, and so gets synced. */
export function AccidentBackground(): null {
  const { store } = useAccount();
  useEffect(() => {
    // On failure it stays kept, and the report shows it when it is opened.
    inTurn(store, async () => {
      for (const { id } of await store.list('accidentReport')) await settleTyping(store, id);
    }).catch(() => undefined);
  }, [store]);
  return null;
}
