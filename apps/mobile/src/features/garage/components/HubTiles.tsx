import { Tile, TileGrid, type Glyph, type Tone } from '@companion/ui';
import { router, type Href } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useAccidentStatus } from '@/features/accident';
import { useBookingStatus } from '@/features/bookings';
import { useDealerStatus } from '@/features/dealers';
import { useInsuranceStatus } from '@/features/insurance';
import { useMaintenanceStatus } from '@/features/maintenance';
import { useManualStatus } from '@/features/manuals';
import { useRecallStatus } from '@/features/recalls';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';
import type { StatusLine } from '@/shared/status-line';

interface HubTile {
  title: string;
  icon: Glyph;
  to: Href;
  status?: StatusLine;
  tone?: Tone;
}

export function HubTiles({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const { id } = vehicle;
  const tiles: HubTile[] = [
    { title: 'Recalls', icon: ShieldAlert, to: routes.recalls(id), status: useRecallStatus(vehicle) },
    { title: 'Maintenance', icon: Wrench, to: routes.maintenance(id), status: useMaintenanceStatus(vehicle) },
    { title: 'Roadside', icon: LifeBuoy, to: routes.roadside({ vehicleId: id }), status: { text: 'Day and night' } },
    {
      title: 'Accident',
      icon: TriangleAlert,
      to: routes.accidentReports(id),
      status: useAccidentStatus(vehicle),
      tone: 'danger',
    },
    { title: 'Service Booking', icon: CalendarPlus, to: routes.book(id), status: useBookingStatus(vehicle) },
    { title: 'Dealer', icon: MapPin, to: routes.findDealer({ vehicleId: id }), status: useDealerStatus(vehicle) },
    { title: 'Insurance', icon: Umbrella, to: routes.insurance(id), status: useInsuranceStatus(vehicle) },
    { title: 'Manuals', icon: BookOpen, to: routes.manuals(id), status: useManualStatus(vehicle) },
  ];
  return (
    <TileGrid>
      {tiles.map(({ title, icon, to, status, tone }) => (
        <Tile
          key={title}
          title={title}
          icon={icon}
          tinted={Boolean(status?.concern && status.tone)}
          tone={(status?.concern && status.tone) || tone}
          detail={status?.text}
          detailTone={status?.tone}
          onPress={() => router.push(to)}
        />
      ))}
    </TileGrid>
  );
}
