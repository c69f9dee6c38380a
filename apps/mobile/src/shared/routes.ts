import type { HelpType } from '@companion/domain';
import { router, type Href } from 'expo-router';

type Params = Record<string, string | undefined>;

function at(pathname: string, params: Params = {}): Href {
  return { pathname, params: Object.fromEntries(Object.entries(params).filter(([, value]) => value !== undefined)) };
}

function ofVehicle(screen: string, id: string, params: Params = {}): Href {
  return at(`/vehicle/[id]${screen}`, { id, ...params });
}

/** Every address that one feature links to in another. A feature keeps its inner addresses to itself. */
export const routes = {
  garage: '/',
  bookings: '/bookings',
  settings: '/settings',
  signIn: '/sign-in',
  addVehicle: '/add-vehicle',
  driver: '/driver',
  notSynced: '/not-synced',
  hub: (id: string): Href => ofVehicle('', id),
  editVehicle: (id: string): Href => ofVehicle('/edit', id),
  vehicleDetails: (id: string): Href => ofVehicle('/details', id),
  odometer: (id: string): Href => ofVehicle('/odometer', id),
  reading: (id: string, readingId: string): Href => ofVehicle('/reading', id, { readingId }),
  recalls: (id: string): Href => ofVehicle('/recalls', id),
  maintenance: (id: string, params?: { tab?: 'upcoming' | 'history' }): Href => ofVehicle('/maintenance', id, params),
  record: (id: string, params?: { recordId?: string; serviceType?: string }): Href => ofVehicle('/record', id, params),
  importHistory: (id: string): Href => ofVehicle('/import-history', id),
  exportHistory: (id: string): Href => ofVehicle('/export-history', id),
  book: (id: string, params?: { recallId?: string; serviceType?: string; againId?: string }): Href =>
    ofVehicle('/book', id, params),
  manuals: (id: string): Href => ofVehicle('/manuals', id),
  insurance: (id: string): Href => ofVehicle('/insurance', id),
  accidentReports: (id: string): Href => ofVehicle('/accidents', id),
  /** Resumes the named report or the vehicle's unfinished one, or starts a `fresh` one. It works with no vehicle too. */
  accident: (params?: { vehicleId?: string; reportId?: string; fresh?: 'yes' }): Href => at('/accident', params),
  roadside: (params?: { vehicleId?: string; type?: HelpType }): Href => at('/roadside', params),
  findDealer: (params?: { vehicleId?: string; mode?: 'trouble' }): Href => at('/find-dealer', params),
} as const;

/** A screen that was opened by a link or a reload has nothing behind it, and goes to `otherwise`. */
export function goBack(otherwise: Href = routes.garage): void {
  if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}
