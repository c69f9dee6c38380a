import type { OpeningStatus } from '@companion/domain';
import { Text, type InkTone } from '@companion/ui';
import type { ReactNode } from 'react';

export const OPENING_TONES = {
  open: 'good',
  closingSoon: 'caution',
  closed: 'neutral',
  unknown: 'neutral',
} as const satisfies Record<OpeningStatus['state'], InkTone>;

export function openingWords({ state, text }: OpeningStatus): string {
  return state === 'closed' ? `Closed · ${text}` : text;
}

export function OpeningLine({ status }: { status: OpeningStatus }): ReactNode {
  return (
    <Text variant="small" weight="medium" tone={OPENING_TONES[status.state]}>
      {openingWords(status)}
    </Text>
  );
}
