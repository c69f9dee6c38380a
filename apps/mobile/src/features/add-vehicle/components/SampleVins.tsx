import { FoldingSection, ListRow } from '@companion/ui';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { useSampleVins } from '../queries';

export function SampleVins({ onChoose }: { onChoose: (vin: string) => void }): ReactNode {
  const samples = useSampleVins().data?.vins;
  if (!samples?.length) return null;
  return (
    <FoldingSection icon={FlaskConical} tone="caution" title="Try a sample VIN" detail="Their recalls are made up">
      {samples.map(({ vin, vehicle, shows }) => (
        <ListRow key={vin} title={vehicle} detail={shows} onPress={() => onChoose(vin)} />
      ))}
    </FoldingSection>
  );
}
