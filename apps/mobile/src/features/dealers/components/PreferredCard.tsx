import { openingStatus } from '@companion/domain';
import { Button, ButtonRow, Card, Icon, Notice, spoken, Text, Touchable } from '@companion/ui';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { callOrShow } from '@/shared/call-or-show';
import { chooseVehicle } from '@/shared/choose-vehicle';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { useNow } from '@/shared/use-today';
import { dealerName, nicknames, openingWords } from '../copy';
import { usePreferredDealer } from '../preferred';
import { useChangePreferred } from '../queries';
import { DealerSheet } from './DealerSheet';
import { OpeningLine } from './OpeningLine';

async function bookOneOf(vehicles: OwnedVehicle[]): Promise<void> {
  const vehicle = await chooseVehicle(vehicles);
  if (vehicle) router.push(routes.book(vehicle.id));
}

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
  const name = dealerName(dealer);
  return (
    <Card className="gap-3">
      <Touchable
        label={spoken(heading, name, dealer.address, openingWords(status))}
        onPress={() => setDetailsOpen(true)}
        className="flex-row items-center gap-2"
      >
        <View className="flex-1 gap-0.5">
          <Text variant="label" tone="action">
            {heading}
          </Text>
          <Text weight="semibold">{name}</Text>
          <Text variant="small" tone="secondary">
            {dealer.address}
          </Text>
          <OpeningLine status={status} />
        </View>
        <Icon icon={ChevronRight} tone="faint" />
      </Touchable>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Phone}
          label="Call"
          spokenLabel={`Call ${dealer.name}`}
          onPress={() => void callOrShow(dealer.phone)}
        />
        <Button
          variant="tinted"
          label="Book service"
          spokenLabel={`Book service at ${dealer.name}`}
          onPress={() => void bookOneOf(vehicles)}
        />
      </ButtonRow>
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
