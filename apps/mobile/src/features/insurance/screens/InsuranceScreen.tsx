import { describeVehicle, formatDay, insuranceCardEntity, type OwnerRow } from '@companion/domain';
import { Card, EmptyState, Pill, RoundButton, RowGroup, Screen, Text, ValueRow } from '@companion/ui';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Umbrella from 'lucide-react-native/icons/umbrella';
import type { ReactNode } from 'react';
import { SyncSign } from '@/features/sync-status';
import { useAccount } from '@/shared/app-state';
import { CopyButton } from '@/shared/CopyButton';
import { Loaded } from '@/shared/failures';
import { PhotoField } from '@/shared/photos/PhotoField';
import type { KeepPhoto } from '@/shared/photos/use-photo-intake';
import { pullToRefresh } from '@/shared/pull-to-refresh';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { savePolicy, useInsurance, useInsuranceStatus } from '../queries';

const NOT_GIVEN = 'Not entered';

function Policy({ vehicle, policy }: { vehicle: OwnedVehicle; policy: OwnerRow<'insurancePolicy'> }): ReactNode {
  const { insurer, policyNumber, startDate, endDate } = policy;
  const tone = useInsuranceStatus(vehicle)?.tone;
  return (
    <>
      <Card variant="lead" className="gap-1">
        {tone && <Pill tone={tone} label={tone === 'danger' ? 'Ended' : 'Ends soon'} />}
        <Text selectable variant="title">
          {insurer || 'Your policy'}
        </Text>
        <Text variant="small" tone="secondary">
          {describeVehicle(vehicle)}
        </Text>
      </Card>
      <RowGroup>
        <ValueRow
          tabular
          label="Policy number"
          value={policyNumber || NOT_GIVEN}
          trailing={policyNumber ? <CopyButton what="policy number" text={policyNumber} /> : undefined}
        />
        <ValueRow label="Start date" value={startDate ? formatDay(startDate) : NOT_GIVEN} />
        <ValueRow label="End date" value={endDate ? formatDay(endDate) : NOT_GIVEN} />
      </RowGroup>
    </>
  );
}

function Insurance({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const { store } = useAccount();
  const insurance = useInsurance(vehicle.id);
  const edit = (): void => router.push({ pathname: '/vehicle/[id]/policy', params: { id: vehicle.id } });
  const addCard: KeepPhoto = async ({ bytes, width, height }) =>
    store.addPhoto('insuranceCard', await savePolicy(store, vehicle.id, {}), bytes, {
      width,
      height,
      takenAt: new Date().toISOString(),
    });
  return (
    <Screen
      label={vehicle.nickname}
      title="Insurance"
      refreshControl={pullToRefresh}
      onBack={() => goBack(routes.hub(vehicle.id))}
      trailing={insurance.data?.policy && <RoundButton icon={Pencil} label="Edit policy" onPress={edit} />}
    >
      <Loaded query={insurance} what="your insurance">
        {({ policy, cards }) => (
          <>
            {policy ? (
              <Policy vehicle={vehicle} policy={policy} />
            ) : (
              <EmptyState
                icon={Umbrella}
                title="Keep your policy at hand"
                text="It stays on this phone for when you have no signal, and goes into accident reports."
                action={{ label: 'Add policy', onPress: edit }}
              />
            )}
            <PhotoField
              label="Card photo"
              photos={cards}
              limit={insuranceCardEntity.maxPerParent}
              onAdd={addCard}
              onDelete={(id) => store.edit((editor) => editor.remove(id))}
            />
          </>
        )}
      </Loaded>
      <SyncSign />
    </Screen>
  );
}

export function InsuranceScreen(): ReactNode {
  return <VehicleRoute>{(vehicle) => <Insurance vehicle={vehicle} />}</VehicleRoute>;
}
