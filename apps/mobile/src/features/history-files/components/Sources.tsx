import { Card, IconCircle, ListRow, RowGroup, Text } from '@companion/ui';
import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import History from 'lucide-react-native/icons/rotate-ccw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

export function Sources(): ReactNode {
  return (
    <>
      <Card variant="lead" className="gap-2">
        <IconCircle icon={FileDown} size={48} />
        <Text variant="heading">Bring your records along</Text>
        <Text tone="secondary">
          You see a preview before anything is saved, and records you already have are skipped.
        </Text>
      </Card>
      <RowGroup>
        <ListRow
          icon={FileSpreadsheet}
          title="A spreadsheet"
          detail="Saved as CSV UTF-8, with columns like Date, Odometer and Service"
        />
        <ListRow icon={Smartphone} title="LubeLogger, Drivvo or Fuelio" detail="The app's CSV export, just as it is" />
        <ListRow icon={History} title="This app" detail="A CSV file that you or an earlier owner exported" />
      </RowGroup>
    </>
  );
}
