import { describeVehicle, formatDay, type OwnerRow } from '@companion/domain';
import { Button, Card, CheckboxRow, EmptyState, FlowShell, RowGroup, Text, Tile, TileGrid } from '@companion/ui';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FailureNotice, Loaded } from '@/shared/failures';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { counted } from '@/shared/wording';
import { useAllRecords } from '../queries';
import { useExport, type ExportChoice } from '../use-export';

const FORMATS = [
  { format: 'pdf', icon: FileText, title: 'PDF', detail: 'To hand to a buyer' },
  { format: 'csv', icon: FileSpreadsheet, title: 'CSV', detail: 'For a spreadsheet' },
] as const;

const WHAT_IT_HOLDS = {
  pdf: 'It shows the VIN, the odometer and every record. Your name, plate and receipt photos stay out of it.',
  csv: 'It holds every record with its cost and notes, and you can import it again. Receipt photos stay out of it.',
};

interface OptionsProps {
  vehicle: OwnedVehicle;
  records: OwnerRow<'record'>[];
  choice: ExportChoice;
  onChange: (change: Partial<ExportChoice>) => void;
}

function Options({ vehicle, records, choice, onChange }: OptionsProps): ReactNode {
  const [firstDay] = records.map(({ date }) => date).sort();
  if (!firstDay) {
    return <EmptyState icon={FileText} title="Nothing to export yet" text="Add a record in History, then come back." />;
  }
  return (
    <>
      <Card variant="lead">
        <Text variant="label">{describeVehicle(vehicle)}</Text>
        <Text tabular variant="title">
          {counted(records.length, 'record')}
        </Text>
        <Text variant="small" tone="secondary">{`Since ${formatDay(firstDay)}`}</Text>
      </Card>
      <View role="radiogroup" aria-label="Format">
        <TileGrid>
          {FORMATS.map(({ format, ...tile }) => (
            <Tile key={format} {...tile} selected={format === choice.format} onPress={() => onChange({ format })} />
          ))}
        </TileGrid>
      </View>
      {choice.format === 'pdf' && (
        <RowGroup>
          <CheckboxRow
            title="Include costs"
            value={choice.withCosts}
            onChange={(withCosts) => onChange({ withCosts })}
          />
          <CheckboxRow
            title="Include notes"
            value={choice.withNotes}
            onChange={(withNotes) => onChange({ withNotes })}
          />
        </RowGroup>
      )}
      <Text variant="small" tone="secondary">
        {WHAT_IT_HOLDS[choice.format]}
      </Text>
    </>
  );
}

function Export({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const [choice, setChoice] = useState<ExportChoice>({ format: 'pdf', withCosts: false, withNotes: true });
  const records = useAllRecords(vehicle.id);
  const sharing = useExport(vehicle);
  const footer = (
    <>
      <FailureNotice title="Couldn't export" error={sharing.error} />
      <Button
        size="large"
        icon={Share}
        label={`Share ${choice.format.toUpperCase()}`}
        busy={sharing.isPending}
        onPress={() => sharing.mutate(choice)}
      />
    </>
  );
  return (
    <FlowShell
      title="Export history"
      subtitle={vehicle.nickname}
      onClose={() => goBack(routes.maintenance(vehicle.id, { tab: 'history' }))}
      footer={records.data?.length ? footer : undefined}
    >
      <Loaded query={records} what="the history">
        {(all) => (
          <Options
            vehicle={vehicle}
            records={all}
            choice={choice}
            onChange={(change) => setChoice({ ...choice, ...change })}
          />
        )}
      </Loaded>
    </FlowShell>
  );
}

export function ExportScreen(): ReactNode {
  return <VehicleRoute>{(vehicle) => <Export vehicle={vehicle} />}</VehicleRoute>;
}
