import type { maintenanceEndpoints } from '@companion/domain';
import type { StandInCalls } from './calls.ts';

export const maintenanceCalls: StandInCalls<typeof maintenanceEndpoints> = {
  getScheduleTemplate({ account, params }) {
    account.vehicle(params.id);
    return { source: 'general', items: [{ serviceType: 'oil_change', intervalMiles: 5_000, intervalMonths: 6 }] };
  },
};
