import { generalSchedule, type maintenanceEndpoints } from '@companion/domain';
import type { StandInCalls } from './calls.ts';

export const maintenanceCalls: StandInCalls<typeof maintenanceEndpoints> = {
  getScheduleTemplate: ({ account, params }) => generalSchedule(account.vehicle(params.id)),
};
