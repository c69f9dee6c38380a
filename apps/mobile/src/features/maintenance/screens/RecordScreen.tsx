import { EmptyState, FlowShell } from '@companion/ui';
import { useLocalSearchParams } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useState, type ReactNode } from 'react';
import { Loaded } from '@/shared/failures';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { DealerRecord } from '../components/DealerRecord';
import { RecordForm } from '../components/RecordForm';
import { useOpenedRecord } from '../record-edits';

function RecordOf({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const { recordId, ...start } = useLocalSearchParams<{ recordId?: string; serviceType?: string; when?: 'past' }>();
  // What sync brings while the form is open is not the owner's edit, so the form keeps the values it began with.
  const query = useOpenedRecord(vehicle, recordId);
  const [opened, setOpened] = useState(query.data);
  if (!opened && query.data) setOpened(query.data);
  const [savedHere, setSavedHere] = useState(0);
  const close = (): void => goBack(routes.maintenance(vehicle.id, { tab: 'history' }));

  async function startAnother(): Promise<void> {
    // The record just saved counts for the next one's estimates and questions.
    setOpened((await query.refetch()).data);
    setSavedHere(savedHere + 1);
  }

  if (opened && (!recordId || opened.record?.source === 'user')) {
    return (
      <RecordForm
        key={savedHere}
        vehicle={vehicle}
        opened={opened}
        start={savedHere > 0 ? { when: 'past', isAnother: true } : start}
        onClose={close}
        onAnother={() => void startAnother()}
      />
    );
  }
  return (
    <FlowShell title="Record" subtitle={vehicle.nickname} onClose={close}>
      <Loaded query={query} what="this record">
        {({ record }) =>
          record ? (
            <DealerRecord vehicle={vehicle} record={record} />
          ) : (
            <EmptyState
              icon={NotebookText}
              tone="neutral"
              title="This record is gone"
              text="It may have been deleted on another device."
              action={{ label: 'Go back', onPress: close }}
            />
          )
        }
      </Loaded>
    </FlowShell>
  );
}

export function RecordScreen(): ReactNode {
  return <VehicleRoute forForm>{(vehicle) => <RecordOf vehicle={vehicle} />}</VehicleRoute>;
}
