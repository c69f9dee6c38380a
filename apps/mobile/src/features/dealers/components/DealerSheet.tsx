import { openingStatus, type Dealer } from '@companion/domain';
import { Button, ButtonRow, Pill, RowGroup, Sheet, Text, ValueRow } from '@companion/ui';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Phone from 'lucide-react-native/icons/phone';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { CopyButton } from '@/shared/CopyButton';
import { callOrShow } from '@/shared/call-or-show';
import { openingWords } from '../copy';
import { OPENING_TONES } from './OpeningLine';
import { WeekTable } from './WeekTable';

interface Props {
  /** Null closes the sheet. */
  dealer: Dealer | null;
  now: Date;
  subtitle?: string;
  /** Says that this dealer is the owner's choice. */
  chosenLabel?: string;
  /** Runs once the sheet has gone, so it is free to ask a question or close what is behind. */
  action?: { label: string; run: (dealer: Dealer) => void };
  /** Call is the main action, and `action` the lesser one. */
  callFirst?: boolean;
  onClose: () => void;
}

function Details({ dealer, now, chosenLabel }: Pick<Props, 'now' | 'chosenLabel'> & { dealer: Dealer }): ReactNode {
  const status = openingStatus(dealer, now);
  const { address, phone } = dealer;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Pill icon={Clock} tone={OPENING_TONES[status.state]} label={openingWords(status)} />
        {dealer.certifiedRepair && <Pill icon={BadgeCheck} tone="action" label="Certified repair" />}
        {chosenLabel ? <Pill solid icon={Check} tone="action" label={chosenLabel} /> : null}
      </View>
      {dealer.sample && (
        <Text variant="small" tone="caution" className="-my-1">
          Sample dealer. It is not a real business, and its number reaches no one.
        </Text>
      )}
      <RowGroup>
        <ValueRow label="Address" value={address} trailing={<CopyButton what="address" text={address} />} />
        <ValueRow tabular label="Phone" value={phone} trailing={<CopyButton what="phone number" text={phone} />} />
      </RowGroup>
      {dealer.hours && <WeekTable hours={dealer.hours} clock={dealer.clock} now={now} />}
    </>
  );
}

export function DealerSheet({ dealer, subtitle, action, callFirst, onClose, ...details }: Props): ReactNode {
  const afterClosing = useRef<() => void>(undefined);
  const callLeads = callFirst || !action;
  const footer = dealer && (
    <ButtonRow>
      <Button
        size="large"
        variant={callLeads ? 'primary' : 'secondary'}
        icon={Phone}
        label="Call"
        onPress={() => void callOrShow(dealer.phone)}
      />
      {action && (
        <Button
          size="large"
          variant={callLeads ? 'secondary' : 'primary'}
          label={action.label}
          onPress={() => {
            afterClosing.current = () => action.run(dealer);
            onClose();
          }}
        />
      )}
    </ButtonRow>
  );
  const finish = (): void => {
    afterClosing.current?.();
    afterClosing.current = undefined;
  };
  return (
    <Sheet open={dealer !== null} title={dealer?.name ?? ''} {...{ subtitle, footer, onClose }} onClosed={finish}>
      {dealer && <Details dealer={dealer} {...details} />}
    </Sheet>
  );
}
