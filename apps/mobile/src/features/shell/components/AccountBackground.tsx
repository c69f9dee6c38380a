import type { ReactNode } from 'react';
import { AccidentBackground } from '@/features/accident';
import { BookingsBackground } from '@/features/bookings';
import { DealersBackground } from '@/features/dealers';
import { MaintenanceBackground } from '@/features/maintenance';
import { RecallsBackground } from '@/features/recalls';
import { RoadsideBackground } from '@/features/roadside';
import { AccountDetailsBackground } from '@/shared/account-details';

/** The features' work that belongs to no screen, for as long as an account is open. */
export function AccountBackground({ signedIn }: { signedIn: boolean }): ReactNode {
  return (
    <>
      <MaintenanceBackground />
      <DealersBackground />
      <AccidentBackground />
      <BookingsBackground />
      <RoadsideBackground />
      {signedIn && <AccountDetailsBackground />}
      {signedIn && <RecallsBackground />}
    </>
  );
}
