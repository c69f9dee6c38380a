import { RECALL_DATA_FRESH_DAYS, recallStanding } from '@companion/domain';
import { Button, ButtonRow, EmptyState, FoldingSection, Notice, Text } from '@companion/ui';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { openWebAddress } from '@/device/links';
import { copyAndTell } from '@/shared/CopyButton';
import type { OwnedVehicle } from '@/shared/queries';
import { useToday } from '@/shared/use-today';
import { counted } from '@/shared/wording';
import { whenChecked } from '../copy';
import { useMarkRecallsSeen, type SavedRecalls } from '../queries';
import { RecallCard } from './RecallCard';

const PUBLIC_LOOKUP = 'https://www.nhtsa.gov/recalls';

function NotChecked({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const reason = vehicle.modelFromOwner
    ? "The model was typed in, so it can't be matched with certainty."
    : `The server has no recall data for ${vehicle.make} vehicles.`;
  return (
    <Notice
      tone="caution"
      title="This vehicle couldn't be checked"
      text={`${reason} It may have recalls that aren't listed here. Ask a dealer, or look up the VIN on NHTSA's website.`}
    >
      <ButtonRow>
        <Button variant="secondary" label="Copy VIN" onPress={() => void copyAndTell('VIN', vehicle.vin)} />
        <Button
          variant="secondary"
          icon={ExternalLink}
          label="NHTSA"
          onPress={() => void openWebAddress(PUBLIC_LOOKUP)}
        />
      </ButtonRow>
    </Notice>
  );
}

export function RecallList({ vehicle, saved }: { vehicle: OwnedVehicle; saved: SavedRecalls }): ReactNode {
  const { remedied, isClear, isDataOld } = recallStanding(saved.value, useToday());
  const unrepaired = saved.value.recalls.filter((recall) => !remedied.includes(recall));
  // The marks last for this visit, although they are cleared at once for the next.
  const [newCodes, setNewCodes] = useState<string[]>([]);
  if (saved.newCodes.some((code) => !newCodes.includes(code))) setNewCodes([...newCodes, ...saved.newCodes]);
  useMarkRecallsSeen(vehicle.id, saved);
  return (
    <>
      {!saved.value.checked && <NotChecked vehicle={vehicle} />}
      {isDataOld && (
        <Notice
          tone="caution"
          title={`The recall data is over ${RECALL_DATA_FRESH_DAYS} days old`}
          text="A newer recall or repair may be missing."
        />
      )}
      {saved.value.sample && <Notice silent text="This is a sample VIN. Its recall status is made up." />}
      {isClear ? (
        <EmptyState icon={ShieldCheck} tone="good" title="No open recalls." text={whenChecked(saved)} />
      ) : (
        <Text variant="small" tone="secondary">
          {whenChecked(saved)}
        </Text>
      )}
      {unrepaired.map((recall) => (
        <RecallCard
          key={recall.id}
          recall={recall}
          vehicleId={vehicle.id}
          isNew={newCodes.includes(recall.campaignCode)}
        />
      ))}
      {remedied.length > 0 && (
        <FoldingSection icon={ShieldCheck} tone="good" title={counted(remedied.length, 'remedied recall')}>
          {remedied.map((recall) => (
            <RecallCard key={recall.id} recall={recall} vehicleId={vehicle.id} />
          ))}
        </FoldingSection>
      )}
    </>
  );
}
