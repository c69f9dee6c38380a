import { Button, EmptyState } from '@companion/ui';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import type { ReactNode } from 'react';
import { openWebAddress } from '@/device/links';
import { copyAndTell } from '@/shared/CopyButton';
import type { OwnedVehicle } from '@/shared/queries';

const PUBLIC_LOOKUP = 'https://www.nhtsa.gov/recalls';

export function NotChecked({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const reason = vehicle.modelFromOwner
    ? "Its model was typed in, so we can't be sure of a match."
    : `We have no recall data for ${vehicle.make} vehicles.`;
  return (
    <EmptyState
      icon={ShieldQuestionMark}
      tone="caution"
      title="This vehicle couldn't be checked"
      text={`${reason} It may still have recalls. Ask a dealer, or look up the VIN on the government's recall site.`}
      action={{ label: 'Open nhtsa.gov', icon: ExternalLink, onPress: () => void openWebAddress(PUBLIC_LOOKUP) }}
    >
      <Button
        size="large"
        variant="secondary"
        icon={Copy}
        label="Copy VIN"
        onPress={() => void copyAndTell('VIN', vehicle.vin)}
      />
    </EmptyState>
  );
}
