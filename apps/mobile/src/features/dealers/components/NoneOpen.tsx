import { formatNearness, kmBetween, openingStatus, type DistanceUnit } from '@companion/domain';
import { Button, Notice } from '@companion/ui';
import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { routes } from '@/shared/routes';
import { useNow } from '@/shared/use-today';
import type { FoundDealers } from '../use-dealer-search';

interface Props {
  found: FoundDealers;
  unit: DistanceUnit;
  vehicleId?: string;
}

export function NoneOpen({ found, unit, vehicleId }: Props): ReactNode {
  const now = useNow();
  const [nearest] = found.dealers;
  const text =
    nearest &&
    `The nearest is ${nearest.name}, ${formatNearness(kmBetween(found.origin, nearest), unit)} away. ` +
      `${openingStatus(nearest, now).text}.`;
  return (
    <Notice tone="caution" title="No dealer near here is open now" text={text}>
      <Button
        size="large"
        icon={LifeBuoy}
        label="Roadside assistance"
        onPress={() => router.navigate(routes.roadside({ vehicleId }))}
      />
    </Notice>
  );
}
