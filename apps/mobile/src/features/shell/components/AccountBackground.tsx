import type { ReactNode } from 'react';
import { AccidentBackground } from '@/features/accident';
import { BookingsBackground } from '@/features/bookings';
import { DealersBackground } from '@/features/dealers';
import { MaintenanceBackground } from '@/features/maintenance';
import { RecallsBackground } from '@/features/recalls';

/** The features' work that belongs to no screen, for as long as an account is open. */
export function AccountBackground({ signedIn }: { signedIn: boolean }): ReactNode {
  return (
    <>
      <MaintenanceBackground />
      <DealersBackground />
      <AccidentBackground />
      <BookingsBackground />
      {signedIn && <RecallsBackground />}
    </>
  );
}
