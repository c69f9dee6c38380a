import type { OpeningStatus } from '@companion/domain';
import { Text, type InkTone } from '@companion/ui';
import type { ReactNode } from 'react';
import { openingWords } from '../copy';

export const OPENING_TONES = {
  open: 'good',
  closingSoon: 'caution',
  closed: 'neutral',
  unknown: 'neutral',
} as const satisfies Record<OpeningStatus['state'], InkTone>;

export function OpeningLine({ status }: { status: OpeningStatus }): ReactNode {
  return (
    <Text variant="small" weight="medium" tone={OPENING_TONES[status.state]}>
      {openingWords(status)}
    </Text>
  );
}
