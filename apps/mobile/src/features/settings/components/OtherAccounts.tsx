import type { OtherAccount } from '@companion/client';
import { Button, Notice } from '@companion/ui';
import type { ReactNode } from 'react';
import { FailureNotice } from '@/shared/failures';
import { describeSource, useGarageMove, useOtherAccountRemoval, useOtherAccounts } from '../other-accounts';

function OtherAccountNotice({ other }: { other: OtherAccount }): ReactNode {
  const move = useGarageMove();
  const removal = useOtherAccountRemoval();
  const { id, garage, isStranded } = other;
  const hiddenText = isStranded
    ? 'No one can sign in to it, and it holds nothing to move.'
    : 'It stays hidden, and syncs when that account signs in here again.';
  return (
    <>
      <Notice
        silent
        tone={garage ? 'caution' : 'neutral'}
        title={garage ? 'A saved garage is only on this phone' : "Another account's data is on this phone"}
        text={garage ? describeSource(garage) : hiddenText}
        action={{ label: 'Remove it', onPress: () => removal.mutate(other) }}
      >
        {garage && (
          <Button label="Move it to this account" busy={move.isPending} onPress={() => move.mutate({ id, garage })} />
        )}
      </Notice>
      <FailureNotice title="Couldn't move it" error={move.error} />
      <FailureNotice title="Couldn't remove it" error={removal.error} />
    </>
  );
}

/** Data left by accounts that were open before this one. Of one that can still be signed in to, it shows nothing. */
export function OtherAccounts(): ReactNode {
  return useOtherAccounts().data?.map((other) => <OtherAccountNotice key={other.id} other={other} />);
}
