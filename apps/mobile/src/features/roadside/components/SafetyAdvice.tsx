import type { HelpType } from '@companion/domain';
import { Bullets, Card, Text } from '@companion/ui';
import type { ReactNode } from 'react';
import { HELP } from '../copy';

export function SafetyAdvice({ type }: { type: HelpType }): ReactNode {
  return (
    <Card variant="inset" className="gap-1.5">
      <Text variant="label" level={2}>
        Stay safe while you wait
      </Text>
      <Bullets lines={HELP[type].advice} />
    </Card>
  );
}
