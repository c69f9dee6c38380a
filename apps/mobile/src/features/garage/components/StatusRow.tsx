import { Card, Icon, Text, useCramped, type Glyph } from '@companion/ui';
import { router, type Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FilePen from 'lucide-react-native/icons/file-pen';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useAccidentStatus } from '@/features/accident';
import { useMaintenanceStatus } from '@/features/maintenance';
import { SafetyWarning, useRecallStatus } from '@/features/recalls';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { mostPressing, type StatusLine } from '@/shared/status-line';

type LinkedLine = StatusLine & { icon: Glyph; to: Href };

function linked(line: StatusLine | undefined, icon: Glyph, to: Href): LinkedLine | undefined {
  return line && { to, ...line, icon };
}

function LineCard({ line, vehicle }: { line: LinkedLine; vehicle: OwnedVehicle }): ReactNode {
  const cramped = useCramped();
  if (line.concern === 'unsafe') return <SafetyWarning vehicle={vehicle} />;
  const { icon, tone, to } = line;
  const headline = line.headline ?? line.text;
  return (
    <Card
      variant="inset"
      tone={tone}
      label={headline}
      onPress={() => router.push(to)}
      className="min-h-12 flex-row items-center gap-2.5"
    >
      {!cramped && <Icon icon={icon} tone={tone ?? 'secondary'} />}
      <Text variant="small" weight="semibold" tone={tone ?? 'secondary'} className="flex-1">
        {headline}
      </Text>
      <Icon icon={ChevronRight} tone={tone ?? 'faint'} size={16} />
    </Card>
  );
}

/**
 * What matters most now, and the schedule below it if that needs attention too. With nothing pressing it tells how
 * recalls stand, which is never assumed to be fine.
 */
export function StatusRow({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const recalls = linked(useRecallStatus(vehicle), ShieldAlert, routes.recalls(vehicle.id));
  const service = linked(useMaintenanceStatus(vehicle), Wrench, routes.maintenance(vehicle.id));
  const accident = linked(useAccidentStatus(vehicle), FilePen, routes.accidentReports(vehicle.id));
  const dueService = service?.concern === 'notKnown' ? undefined : service;
  // Good news waits until nothing that is still being read could contradict it.
  const lead = mostPressing([recalls, dueService, accident]) ?? (service && accident && recalls);
  if (!lead) {
    return (
      <Card variant="inset" className="min-h-12">
        {null}
      </Card>
    );
  }
  return (
    <>
      <LineCard line={lead} vehicle={vehicle} />
      {service?.concern && service !== lead && <LineCard line={service} vehicle={vehicle} />}
    </>
  );
}
