import { formatDay, type Recall } from '@companion/domain';
import { Button, ButtonRow, Card, Pill, Text } from '@companion/ui';
import { router } from 'expo-router';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { routes } from '@/shared/routes';
import { advisoryOf, bookingCaution, partsOf, statusOf } from '../copy';
import { TowButton } from './SafetyWarning';

function Passage({ label, text }: { label: string; text: string }): ReactNode {
  if (!text) return null;
  return (
    <View className="gap-0.5">
      <Text variant="label">{label}</Text>
      <Text selectable variant="small">
        {text}
      </Text>
    </View>
  );
}

export function RecallCard({
  recall,
  vehicleId,
  isNew,
}: {
  recall: Recall;
  vehicleId: string;
  isNew?: boolean;
}): ReactNode {
  const needsRepair = recall.status !== 'remedied';
  const advisory = needsRepair && advisoryOf(recall);
  const caution = needsRepair && bookingCaution(recall);
  const reported = recall.reportedOn ? ` · ${formatDay(recall.reportedOn)}` : '';
  return (
    <Card variant={needsRepair ? 'normal' : 'inset'} className="gap-3">
      <View className="flex-row flex-wrap gap-1.5">
        {advisory && <Pill solid tone="danger" icon={OctagonAlert} label={advisory} />}
        <Pill {...statusOf(recall)} />
        {isNew && <Pill solid tone="action" label="New" />}
        {recall.sample && <Pill label="Sample" />}
      </View>
      <View>
        <Text variant="heading" level={3}>
          {recall.title}
        </Text>
        <Text selectable variant="small" tone="secondary">
          Campaign {recall.campaignCode}
          {reported}
        </Text>
      </View>
      <Passage label="The defect" text={recall.defect} />
      <Passage label="The risk" text={recall.risk} />
      <Passage label="The remedy" text={recall.remedy} />
      {needsRepair && (
        <>
          <View className="gap-1.5">
            <Pill icon={Package} {...partsOf(recall)} />
            {caution && (
              <Text variant="small" tone="secondary">
                {caution}
              </Text>
            )}
          </View>
          <ButtonRow>
            {recall.doNotDrive && <TowButton vehicleId={vehicleId} />}
            <Button
              variant={recall.doNotDrive ? 'secondary' : 'primary'}
              label="Book repair"
              spokenLabel={`Book repair: ${recall.title}`}
              onPress={() => router.push(routes.book(vehicleId, { recallId: recall.id }))}
            />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}
