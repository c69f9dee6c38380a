import { Sheet, Tile, TileGrid } from '@companion/ui';
import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { useRef, useState, type ReactNode } from 'react';
import { OdometerSheet } from '@/features/vehicles';
import { chooseVehicle } from '@/shared/choose-vehicle';
import { useOwnedVehicles, type OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';

export function ShortcutSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactNode {
  const vehicles = useOwnedVehicles().data ?? [];
  const [odometerOf, setOdometerOf] = useState<OwnedVehicle | null>(null);
  // iOS shows no second sheet until the first has left.
  const afterClosing = useRef<(() => Promise<void>) | null>(null);

  function forAVehicle(act: (vehicle: OwnedVehicle) => void): void {
    afterClosing.current = async () => {
      if (vehicles.length === 0) return router.push(routes.addVehicle);
      const vehicle = await chooseVehicle(vehicles);
      if (vehicle) act(vehicle);
    };
    onClose();
  }

  // Help never waits on a question: those screens let the driver pick the vehicle later.
  function getHelp(screen: 'roadside' | 'accident'): void {
    onClose();
    router.push(routes[screen]({ vehicleId: vehicles.length === 1 ? vehicles[0]?.id : undefined }));
  }

  function onClosed(): void {
    void afterClosing.current?.();
    afterClosing.current = null;
  }

  const needsVehicle = vehicles.length === 0 ? 'Add a vehicle first' : undefined;
  return (
    <>
      <Sheet title="Quick actions" open={open} onClose={onClose} onClosed={onClosed}>
        <TileGrid>
          <Tile tinted icon={LifeBuoy} title="Roadside" onPress={() => getHelp('roadside')} />
          <Tile tinted tone="danger" icon={TriangleAlert} title="Accident" onPress={() => getHelp('accident')} />
          <Tile
            tinted
            tone="good"
            icon={Wrench}
            title="Add record"
            detail={needsVehicle}
            onPress={() => forAVehicle(({ id }) => router.push(routes.record(id)))}
          />
          <Tile
            tinted
            tone="caution"
            icon={Gauge}
            title="Update odometer"
            detail={needsVehicle}
            onPress={() => forAVehicle(setOdometerOf)}
          />
        </TileGrid>
      </Sheet>
      <OdometerSheet vehicle={odometerOf} onClose={() => setOdometerOf(null)} />
    </>
  );
}
