import type { Dealer, DistanceUnit } from '@companion/domain';
import { Labelled, ListRow, RowGroup, Sheet } from '@companion/ui';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { DealerFinder, dealerName } from '@/features/dealers';

interface Props {
  /** Undefined while the preferred dealer is being read. */
  dealer: Dealer | null | undefined;
  unit: DistanceUnit;
  error?: string;
  onChange: (dealer: Dealer) => void;
}

export function DealerField({ dealer, unit, error, onChange }: Props): ReactNode {
  const [isChoosing, setChoosing] = useState(false);
  if (dealer === undefined) return null;
  return (
    <Labelled label="Dealer" error={error}>
      <RowGroup>
        <ListRow
          icon={MapPin}
          title={dealer ? dealerName(dealer) : 'Choose a dealer'}
          detail={dealer?.address}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      <Sheet open={isChoosing} title="Choose a dealer" onClose={() => setChoosing(false)}>
        <DealerFinder
          unit={unit}
          start={dealer}
          startName={dealer?.name}
          chosenId={dealer?.id}
          chooseLabel="Book here"
          onChoose={(chosen) => {
            onChange(chosen);
            setChoosing(false);
          }}
        />
      </Sheet>
    </Labelled>
  );
}
