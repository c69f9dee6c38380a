import { RECALL_DATA_FRESH_DAYS, recallStanding } from '@companion/domain';
import { EmptyState, FoldingSection, Notice, SectionHeading, Text, useAnnouncement } from '@companion/ui';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import type { OwnedVehicle } from '@/shared/queries';
import { useToday } from '@/shared/use-today';
import { counted } from '@/shared/wording';
import { unrepairedSummary, whenChecked } from '../copy';
import { useMarkRecallsSeen, type SavedRecalls } from '../queries';
import { NotChecked } from './NotChecked';
import { RecallCard } from './RecallCard';

export function RecallList({ vehicle, saved }: { vehicle: OwnedVehicle; saved: SavedRecalls }): ReactNode {
  const standing = recallStanding(saved.value, useToday());
  const { remedied, isClear, isDataOld } = standing;
  const unrepaired = saved.value.recalls.filter((recall) => !remedied.includes(recall));
  // The marks last for this visit, although they are cleared at once for the next.
  const [newCodes, setNewCodes] = useState<string[]>([]);
  if (saved.newCodes.some((code) => !newCodes.includes(code))) setNewCodes([...newCodes, ...saved.newCodes]);
  useMarkRecallsSeen(vehicle.id, saved);
  const summary = unrepairedSummary(standing);
  const checked = whenChecked(saved);
  useAnnouncement(isClear ? 'No open recalls' : summary);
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
      {isClear && <EmptyState icon={ShieldCheck} tone="good" title="No open recalls." text={checked} />}
      {unrepaired.length > 0 && <SectionHeading title={summary} detail={checked} />}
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
      {!isClear && unrepaired.length === 0 && (
        <Text variant="small" tone="faint" className="text-center">
          {checked}
        </Text>
      )}
      {saved.value.sample && <Notice silent text="This is a sample VIN. Its recall status is made up." />}
    </>
  );
}
