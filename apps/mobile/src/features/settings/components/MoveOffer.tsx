import { WHOLE_ACCOUNT, type OtherAccount } from '@companion/client';
import { showToast } from '@companion/ui';
import { useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { z } from 'zod';
import { useAccount } from '@/shared/app-state';
import { explain } from '@/shared/failures';
import { useGarageMove, useOtherAccounts } from '../other-accounts';

/** Renders nothing. It asks once about each garage that could move here, and never over a form or a call for help. */
export function MoveOffer(): null {
  const { store } = useAccount();
  const others = useOtherAccounts().data;
  const move = useGarageMove();
  const group: string | undefined = useSegments()[0];
  const turn = useRef(Promise.resolve());

  const offer = useEffectEvent(async ({ id, garage }: OtherAccount): Promise<void> => {
    const key = `offered to move ${id}`;
    if (!garage || group !== '(tabs)' || (await store.kept(WHOLE_ACCOUNT, key, z.boolean()))) return;
    await store.keep(WHOLE_ACCOUNT, key, true);
    await move.mutateAsync({ id, garage }).catch((error: unknown) => {
      showToast(`The saved garage wasn't moved, and waits in Settings. ${explain(error)}`, { tone: 'caution' });
    });
  });
  useEffect(() => {
    // One question would dismiss another, so they take turns. Settings still offers what fails here.
    for (const other of others ?? []) turn.current = turn.current.then(() => offer(other)).catch(() => undefined);
  }, [others, group]);
  return null;
}
