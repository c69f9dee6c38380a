import type { ReactNode } from 'react';
import { AccidentBackground } from '@/features/accident';
import { BookingsBackground } from '@/features/bookings';
import { DealersBackground } from '@/features/dealers';
import { MaintenanceBackground } from '@/features/maintenance';
import { RecallsBackground } from '@/features/recalls';
import { RoadsideBackground } from '@/features/roadside';
import { MoveOffer } from '@/features/settings';
import { DetailsBackground } from '@/features/vehicle-details';
import { AccountDetailsBackground } from '@/shared/account-details';
import { useAppState } from '@/shared/app-state';
import { FreshScreens } from '@/shared/freshness';

/** The features' work that belongs to no screen, for as long as an account is open. */
export function AccountBackground(): ReactNode {
  const launched = useAppState((state) => state.launched);
  const signedIn = useAppState((state) => state.signedIn);
  if (!launched) return null;
  return (
    <>
      <FreshScreens />
      <MaintenanceBackground />
      <DetailsBackground />
      <DealersBackground />
      <AccidentBackground />
      <BookingsBackground />
      <RoadsideBackground />
      {signedIn && <AccountDetailsBackground />}
      {signedIn && <MoveOffer />}
      {signedIn && <RecallsBackground />}
    </>
  );
}
