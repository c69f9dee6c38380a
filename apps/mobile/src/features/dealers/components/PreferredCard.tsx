import { openingStatus } from '@companion/domain';
import { Card, Notice, RoundButton, spoken, Text, Touchable } from '@companion/ui';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import type { OwnedVehicle } from '@/shared/queries';
import { callOrShow } from '@/shared/call-or-show';
import { usePreferredDealer } from '../preferred';
import { nicknames, useChangePreferred } from '../queries';
import { useNow } from '@/shared/use-today';
import { DealerSheet } from './DealerSheet';
import { OpeningLine, openingWords } from './OpeningLine';

/** The dealer that these vehicles all prefer, from the copy on the phone. */
export function PreferredCard({ vehicles }: { vehicles: OwnedVehicle[] }): ReactNode {
  const preferred = usePreferredDealer(vehicles[0]);
  const change = useChangePreferred();
  const now = useNow();
  const [detailsOpen, setDetailsOpen] = useState(false);
  const heading = `Preferred for ${nicknames(vehicles)}`;
  const clear = (): void => change.mutate({ dealer: null, singly: vehicles, all: vehicles });

  if (preferred.status === 'left') {
    return (
      <Notice
        tone="caution"
        title={`${preferred.name ?? 'Your preferred dealer'} has left the network`}
        text={`Choose another dealer for ${nicknames(vehicles)}.`}
        action={{ label: 'Clear preferred', onPress: clear }}
      />
    );
  }
  if (preferred.status === 'unsaved') {
    return <Notice silent title={heading} text="The dealer's details will be here once this phone has a signal." />;
  }
  const { dealer } = preferred;
  if (!dealer) return null;

  const status = openingStatus(dealer, now);
  const name = dealer.sample ? `${dealer.name} (sample)` : dealer.name;
  return (
    <Card className="flex-row items-center gap-3">
      <Touchable
        label={spoken(heading, name, dealer.address, openingWords(status))}
        onPress={() => setDetailsOpen(true)}
        className="flex-1 gap-0.5"
      >
        <Text variant="label" tone="action">
          {heading}
        </Text>
        <Text weight="semibold">{name}</Text>
        <Text variant="small" tone="secondary">
          {dealer.address}
        </Text>
        <OpeningLine status={status} />
      </Touchable>
      <RoundButton
        size="large"
        variant="tinted"
        icon={Phone}
        label={`Call ${dealer.name}`}
        onPress={() => void callOrShow(dealer.phone)}
      />
      <DealerSheet
        callFirst
        dealer={detailsOpen ? dealer : null}
        now={now}
        subtitle={heading}
        action={{ label: 'Clear preferred', run: clear }}
        onClose={() => setDetailsOpen(false)}
      />
    </Card>
  );
}
