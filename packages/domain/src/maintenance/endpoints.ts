import { z } from 'zod';
import { idParamsSchema, type Endpoint } from '../contract/endpoint.ts';
import { serviceTypeSchema } from './service-types.ts';

export const scheduleTemplateSchema = z.object({
  /** `general` is guidance for any vehicle, used where the maker has given no schedule. */
  source: z.enum(['maker', 'general']),
  items: z.array(
    z.object({
      serviceType: serviceTypeSchema,
      intervalMiles: z.int().min(1).nullable(),
      intervalMonths: z.int().min(1).nullable(),
    }),
  ),
});
export type ScheduleTemplate = z.infer<typeof scheduleTemplateSchema>;

export const maintenanceEndpoints = {
  getScheduleTemplate: {
    method: 'GET',
    path: '/vehicles/:id/schedule',
    summary: "The maintenance schedule for a vehicle's make, model and year",
    params: idParamsSchema,
    reply: scheduleTemplateSchema,
  },
} satisfies Record<string, Endpoint>;
