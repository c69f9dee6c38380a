import { GENERAL_SCHEDULE, type maintenanceEndpoints } from '@companion/domain';
import type { StandInCalls } from './calls.ts';

export const maintenanceCalls: StandInCalls<typeof maintenanceEndpoints> = {
  getScheduleTemplate({ account, params }) {
    account.vehicle(params.id);
    return GENERAL_SCHEDULE;
  },
};
